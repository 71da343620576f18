import {
  buildUpload,
  claimDueWeek,
  createSharing,
} from '../../../domain/benchmark-sharing/benchmarkUpload';

/** The state is `benchmarkSharing` in the settings. */
export const createBenchmarkSharingActions = ({
  api,
  createId,
  getNow,
  logError,
  matchLogStore,
  settingsStore,
}) => {
  const { transformSetting, updateSettings } = settingsStore.getState();

  return {
    setBenchmarkSharing: isEnabled =>
      updateSettings({
        benchmarkSharing: isEnabled
          ? createSharing({ installId: createId(), now: getNow() })
          : null,
      }),

    /** Records the attempt before sending, so a failed upload is dropped. */
    async sendDueUpload() {
      let upload = null;
      await transformSetting('benchmarkSharing', sharing => {
        if (!api || !sharing) {
          return sharing;
        }
        const claim = claimDueWeek(sharing, getNow());
        const { matches } = matchLogStore.getState();
        upload = claim.week && buildUpload(claim.week, { sharing, matches });
        return claim.sharing;
      });
      if (upload) {
        await api.uploadBenchmark(upload).catch(logError);
      }
    },
  };
};
