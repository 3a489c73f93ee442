import {
  type AuditScore,
  findNextUnanswered,
  isLowAuditScore,
} from "@taktwell/domain";
import { useEffect, useEffectEvent, useState } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { RecordData, SiteRecord } from "@/types/records";
import { playHapticTick } from "@/utils/playHapticTick";

/** Long enough to see the score. */
const ADVANCE_DELAY_MS = 250;

type Answer = RecordData<"audit_5s">["scores"][number];

/** Tracks the question on screen. Without `initialId` it resumes at the first unanswered one. */
export function useCurrentQuestion(
  audit: SiteRecord<"audit_5s">,
  initialId: string | undefined,
) {
  const navigation = useAppNavigation();
  const { updateRecord } = useRecordWriter();
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const answers = audit.data.scores;
  const [currentId, setCurrentId] = useState(
    initialId ?? findNextUnanswered(answers)?.id,
  );
  const [advancingId, setAdvancingId] = useState<string | null>(null);
  const index = Math.max(
    0,
    answers.findIndex(({ id }) => id === currentId),
  );
  const answer = answers[index];
  const isAdvancing = answer?.id === advancingId;

  const showResult = () => navigation.popTo("FiveS", { id: audit.id });

  /** Shows the result when `questionId` is undefined. */
  function showQuestion(questionId: string | undefined) {
    setAdvancingId(null);
    if (questionId === undefined) showResult();
    else setCurrentId(questionId);
  }

  const showNextUnanswered = useEffectEvent(() =>
    showQuestion(findNextUnanswered(answers, answer?.id)?.id),
  );
  useEffect(() => {
    if (!isAdvancing) return;
    const timeoutId = setTimeout(() => showNextUnanswered(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isAdvancing]);

  const updateAnswer = (change: Partial<Answer>) =>
    updateRecord(audit, {
      scores: answers.map((item) =>
        item === answer ? { ...item, ...change } : item,
      ),
    });

  async function saveScore(score: AuditScore) {
    playHapticTick();
    setAdvancingId(null);
    const shouldAdvance = !isLowAuditScore(score);
    if (shouldAdvance) blockPresses();
    const isSaved = await updateAnswer({ score });
    setAdvancingId(isSaved && answer && shouldAdvance ? answer.id : null);
  }

  return {
    answer,
    index,
    isPressBlocked,
    showQuestion,
    showResult,
    saveScore,
    saveNote: (note: string) => updateAnswer({ note }),
  };
}
