import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { parseDateText } from "@/services/import/dateCells";
import type { ImportSettings } from "@/services/import/types";
import { formatDate } from "@/utils/dates";

interface ImportQuestionProps {
  setting: "decimalSeparator" | "dateOrder";
  example: string;
  onAnswer(answer: Partial<ImportSettings>): void;
}

function listAnswers({
  setting,
  example,
}: ImportQuestionProps): { label: string; answer: Partial<ImportSettings> }[] {
  if (setting === "dateOrder") {
    return (["day_first", "month_first"] as const).map((dateOrder) => {
      const wallClock = new Date(
        parseDateText(example, dateOrder)?.wallClockMs ?? 0,
      );
      return {
        label: formatDate(wallClock.toISOString()),
        answer: { dateOrder },
      };
    });
  }
  const [markName, mark, otherMark] = example.includes(",")
    ? (["comma", ",", "."] as const)
    : (["point", ".", ","] as const);
  return [
    {
      label: `The ${markName} marks decimals`,
      answer: { decimalSeparator: mark },
    },
    {
      label: `It is ${example.replace(mark, "")}`,
      answer: { decimalSeparator: otherMark },
    },
  ];
}

export function ImportQuestion(props: ImportQuestionProps) {
  return (
    <Card title={`What does ${props.example} mean?`}>
      <Text color="textSecondary">
        The file can be read in two ways. Your answer applies to every row.
      </Text>
      {listAnswers(props).map(({ label, answer }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          onPress={() => props.onAnswer(answer)}
        />
      ))}
    </Card>
  );
}
