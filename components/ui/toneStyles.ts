import type { ColorName, Tone } from "@/config/theme";

/** Class names are written out, because Tailwind finds them by scanning the source. */
export const TONE_STYLES: Record<Tone, { className: string; text: ColorName }> =
  {
    neutral: { className: "bg-neutral-soft", text: "neutralText" },
    info: { className: "bg-info-soft", text: "infoText" },
    warning: { className: "bg-warning-soft", text: "warningText" },
    success: { className: "bg-success-soft", text: "successText" },
    danger: { className: "bg-danger-soft", text: "dangerText" },
    violet: { className: "bg-violet-soft", text: "violetText" },
  };
