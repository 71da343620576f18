/** Makes the tab called `tabName` the only screen, so Back cannot return to the finished flow. */
export const resetToTab = (navigation, tabName) =>
  navigation.reset({ routes: [{ name: 'Home', params: { screen: tabName } }] });
