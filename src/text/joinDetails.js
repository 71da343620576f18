/** Joins the truthy `parts`. The no-break space keeps "·" from ending a wrapped line. */
export const joinDetails = parts => parts.filter(Boolean).join(' ·\u00A0');
