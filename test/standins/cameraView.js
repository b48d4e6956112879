/** The monotonic time at which a still of the test view was asked for. */
export const shutterTimeOf = (uri) => Number(/at(\d+)/.exec(uri)[1]);

/**
 * expo-camera's view and the screen that mounts it, below the real camera service. Set `stills` to
 * 'work', 'fail', 'hang' or 'lack a URI', `mounting` to 'works', 'fails' or 'hangs', and
 * `exposureMs` to a function that gives the time each still takes.
 */
export function createTestCameraView({ camera, clock, files }) {
  const hung = [];

  function takePictureAsync(options) {
    view.requests += 1;
    view.lastOptions = options;
    const uri = `file:///cache/Camera/at${clock.monotonic()}.jpg`;
    return new Promise((resolve, reject) => {
      const answer = () => {
        files.stills.add(uri);
        resolve({ uri });
      };
      const exposureMs = view.exposureMs();
      if (view.stills === 'fail') reject(new Error('Failed to capture image'));
      else if (view.stills === 'lack a URI') resolve({});
      else if (view.stills === 'hang') hung.push(answer);
      else if (exposureMs > 0) clock.after(exposureMs, answer);
      else answer();
    });
  }

  const view = {
    stills: 'work',
    mounting: 'works',
    exposureMs: () => 0,
    onMount: () => {},
    isMounted: false,
    mounts: 0,
    requests: 0,
    lastOptions: null,

    setMounted(isMounted) {
      if (isMounted === view.isMounted) return;
      view.isMounted = isMounted;
      if (!isMounted) return camera.detach();
      view.mounts += 1;
      view.onMount();
      if (view.mounting === 'works') view.reportReady();
      else if (view.mounting === 'fails') camera.fail();
    },
    reportReady: () => camera.attach({ takePictureAsync }),
    /** The stills that hung come back after all. */
    answerLate: () => hung.splice(0).forEach((answer) => answer()),
  };
  return view;
}
