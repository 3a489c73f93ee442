import {
  type ChecklistQuestion,
  FIVE_S_CATEGORIES,
  type FiveSCategory,
} from "./checklist";

// Question ids derive from the index within a category: append, never reorder.
const QUESTIONS: Record<FiveSCategory, [question: string, hint: string][]> = {
  sort: [
    [
      "Are only the tools for today's work in the area?",
      "Ask when each tool was last used.",
    ],
    [
      "Are parts and materials kept to what the job needs?",
      "Look for leftovers, scrap and old batches.",
    ],
    [
      "Is the area free of unused machines and furniture?",
      "Check corners, cupboard tops and behind machines.",
    ],
    [
      "Are old papers and notices taken away?",
      "Read the dates on boards, drawings and clipboards.",
    ],
    [
      "Are doubtful items red-tagged and dealt with in time?",
      "Find the oldest tag in the holding area.",
    ],
  ],
  set_in_order: [
    [
      "Are walkways and storage places marked and kept clear?",
      "Follow the floor lines and look for anything across them.",
    ],
    [
      "Does every tool have a marked place, and is it there?",
      "Look at shadow boards, drawers and benches.",
    ],
    [
      "Are shelves and bins labelled with contents and limits?",
      "Pick three bins and compare each with its label.",
    ],
    [
      "Are the things used most within easy reach?",
      "Watch one cycle for walking, bending and searching.",
    ],
    [
      "Can exits, extinguishers and stop buttons be reached at once?",
      "Walk to each one without moving anything.",
    ],
  ],
  shine: [
    [
      "Are floors clean, dry and free of swarf?",
      "Look under benches and along the walls.",
    ],
    [
      "Are machines clean and free of leaks?",
      "Check guards, sight glasses and drip trays.",
    ],
    [
      "Are benches, tools and gauges clean and in good repair?",
      "Pick up the tool that is used most.",
    ],
    [
      "Is waste sorted and emptied before it overflows?",
      "Lift the lids and check what is inside.",
    ],
    [
      "Is cleaning kit at hand and ready to use?",
      "Look for a full cleaning station and spill kit.",
    ],
  ],
  standardise: [
    [
      "Is there a picture of how the area should look?",
      "Compare the picture with what you see now.",
    ],
    [
      "Are work instructions current and at the workplace?",
      "Check the revision of one instruction.",
    ],
    [
      "Does every cleaning task have an owner and a time?",
      "Read the rota for this shift.",
    ],
    [
      "Do colours, labels and signs follow the site standard?",
      "Compare them with the area next door.",
    ],
    [
      "Can anyone see at a glance when something is wrong?",
      "Look for marked ranges on dials and stock levels.",
    ],
  ],
  sustain: [
    [
      "Are the daily 5S checks done and recorded?",
      "Look for gaps in the last two weeks.",
    ],
    [
      "Were the actions from the last audit finished?",
      "Go and see one of them for yourself.",
    ],
    [
      "Can the team explain the standard for their area?",
      "Ask the newest person on the shift.",
    ],
    [
      "Are results and improvements shown and up to date?",
      "Find the latest score on the team board.",
    ],
    [
      "Do leaders walk the area and act on the team's ideas?",
      "Ask what changed after the last walk.",
    ],
  ],
};

export const STANDARD_CHECKLIST: {
  name: string;
  questions: ChecklistQuestion[];
} = {
  name: "Standard checklist",
  questions: FIVE_S_CATEGORIES.flatMap((category) =>
    QUESTIONS[category].map(([question, hint], index) => ({
      id: `${category.replaceAll("_", "-")}-${index + 1}`,
      category,
      question,
      hint,
    })),
  ),
};
