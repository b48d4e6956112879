// Left to itself expo-camera clicks, shoots at full quality and, in a browser, returns a PNG.
// On Android it also decodes, turns and recompresses each still, though our encoder reads EXIF.
const STILL_OPTIONS = { imageType: 'jpg', quality: 0.8, shutterSound: false, skipProcessing: true };

/** Joins the one CameraView, which React mounts and unmounts, to the recorder, which shoots. */
export function createCamera() {
  let view = null;
  let failed = false;
  let waiter = null;

  function answerWaiter() {
    if (view) waiter?.resolve();
    if (failed) waiter?.reject(new Error('The camera could not start.'));
  }

  function report(readyView, hasFailed) {
    view = readyView;
    failed = hasFailed;
    answerWaiter();
  }

  return {
    /** The view has said that it is ready. */
    attach: (readyView) => report(readyView, false),
    /** The view is gone. */
    detach: () => report(null, false),
    /** The view could not be mounted or started. This holds until it attaches or detaches. */
    fail: () => report(null, true),

    /**
     * Resolves once a still may be asked for: on Android, one asked for sooner never comes back.
     * Only the latest caller is answered, as only one still is ever wanted.
     */
    whenReady: () =>
      new Promise((resolve, reject) => {
        waiter = { resolve, reject };
        answerWaiter();
      }),

    /** Resolves to the URI of a JPEG, which the caller deletes. It may never settle. */
    async takeStill() {
      const still = await view?.takePictureAsync({ ...STILL_OPTIONS });
      if (!still?.uri) throw new Error('The camera gave no picture.');
      return still.uri;
    },
  };
}
