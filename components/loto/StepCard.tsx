import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

type StepStatus = "done" | "current" | "upcoming";

const CLASS_NAMES_BY_STATUS = {
  done: { card: "border-border", badge: "bg-primary" },
  current: { card: "border-accent", badge: "bg-primary" },
  upcoming: { card: "border-border", badge: "bg-neutral-soft" },
};

export function StepBadge(props: { position: number; status: StepStatus }) {
  const { position, status } = props;
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${CLASS_NAMES_BY_STATUS[status].badge}`}
    >
      {status === "done" ? (
        <Icon icon={Check} color="onFill" size={18} />
      ) : (
        <Text
          variant="label"
          weight="semibold"
          maxFontSizeMultiplier={1.2}
          color={status === "current" ? "onFill" : "neutralText"}
        >
          {position}
        </Text>
      )}
    </View>
  );
}

interface StepCardProps {
  /** Counted from 1. */
  position: number;
  status: StepStatus;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function StepCard(props: StepCardProps) {
  const { position, status, title, subtitle, trailing, children } = props;
  const isCurrent = status === "current";
  return (
    <View
      role="group"
      aria-label={`Step ${position}, ${status}`}
      className={`gap-3 rounded-2xl bg-surface ${isCurrent ? "border-2 p-[15px]" : "border p-4"} ${CLASS_NAMES_BY_STATUS[status].card}`}
    >
      <View className="flex-row items-center gap-3">
        <StepBadge position={position} status={status} />
        <View className="flex-1 gap-0.5">
          <Text
            weight="semibold"
            color={status === "upcoming" ? "textSecondary" : "textPrimary"}
          >
            {title}
          </Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
