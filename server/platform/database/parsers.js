const BIGINT = 20;
const DATE = 1082;

/** By type id, where the two engines would otherwise differ or shift a date by the time zone. */
export const PARSERS = { [BIGINT]: Number, [DATE]: String };
