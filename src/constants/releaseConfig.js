/** Until both values are set, the release build's AI screens say that they are unavailable. */
export const releaseConfig = {
  /** The API's https address. */
  apiBaseUrl: null,
  /** The company that runs the model, as the consent sheet names it. */
  aiProviderName: null,
};
