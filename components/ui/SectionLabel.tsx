import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="overline" className="pt-2">
      {children}
    </Text>
  );
}
