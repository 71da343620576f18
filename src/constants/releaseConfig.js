/** Each value is null until the publisher sets it. docs/releasing.md lists them. */
export const releaseConfig = {
  /** The API's https address. Without it, the AI screens say that they are unavailable. */
  apiBaseUrl: null,
  /** The company that runs the model, as the consent sheet names it. The AI screens need it too. */
  aiProviderName: null,
  /** The publisher, as the Terms and Privacy pages name it. */
  operator: {
    /** The legal name of the person or company. */
    name: null,
    contactEmail: null,
    /** The day on which both pages took effect, as `YYYY-MM-DD`. */
    policyDate: null,
  },
};
