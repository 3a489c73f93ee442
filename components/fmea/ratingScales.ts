export interface RatingScale {
  label: string;
  question: string;
  /** One line per rating, from 1 to 10. */
  guidance: string[];
}

export const RATING_SCALES = {
  severity: {
    label: "Severity",
    question: "How bad is the effect? 1 is harmless, 10 hurts someone.",
    guidance: [
      "Nobody would notice.",
      "A small nuisance that few would notice.",
      "A nuisance that many would notice.",
      "Looks or feels wrong; some rework at the station.",
      "A minor function is weaker; rework off the line.",
      "A minor function is lost; the whole run needs rework.",
      "The main function is weaker; some scrap or a slower line.",
      "The main function is lost; the line or shipments stop.",
      "Breaks a law or a regulation.",
      "Someone could be hurt.",
    ],
  },
  occurrence: {
    label: "Occurrence",
    question:
      "How often does the cause happen? 1 is never, 10 is all the time.",
    guidance: [
      "Cannot happen: the design rules it out.",
      "Almost never; prevention is proven.",
      "Less than once a year.",
      "About once a year.",
      "A few times a year.",
      "About once a month.",
      "About once a week.",
      "About once a day.",
      "About once a shift.",
      "All the time; nothing prevents it.",
    ],
  },
  detection: {
    label: "Detection",
    question: "Would the control catch it? 1 is always, 10 is never.",
    guidance: [
      "A bad part cannot be made, or is always caught.",
      "The machine catches the cause and stops.",
      "The machine catches the fault at this station.",
      "The machine catches the fault further down the line.",
      "A proven gauge or alarm alerts the operator.",
      "A person checks with a proven method.",
      "A machine checks, but the method is unproven.",
      "A person checks by eye, ear or touch.",
      "Only a spot check might catch it.",
      "Nothing checks for it.",
    ],
  },
} satisfies Record<string, RatingScale>;
