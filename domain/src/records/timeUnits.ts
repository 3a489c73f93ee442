export const SEC_PER_MINUTE = 60;
export const SEC_PER_HOUR = 60 * SEC_PER_MINUTE;
export const SEC_PER_DAY = 24 * SEC_PER_HOUR;

export const MS_PER_MINUTE = 1000 * SEC_PER_MINUTE;
export const MS_PER_HOUR = 1000 * SEC_PER_HOUR;
export const MS_PER_DAY = 1000 * SEC_PER_DAY;
