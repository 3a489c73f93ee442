import type { SpcPoint } from "@taktwell/domain";

import type { SiteRecord } from "@/types/records";

export type Characteristic = SiteRecord<"characteristic">;
export type Subgroup = SiteRecord<"subgroup">;
export type SubgroupPoint = SpcPoint<Subgroup>;
