import { createStore } from 'zustand/vanilla';

/** Whether the camera may be used. It is read again on each return, since Settings can change it. */
export function createCameraPermission({ cameraKit, appState }) {
  const state = createStore(() => ({ status: 'undetermined' }));

  async function learn(answer) {
    // A phone that cannot answer gets the same way out as a refusal: timing without video.
    const status = await answer.catch(() => 'denied');
    state.setState({ status });
    return status;
  }

  const refresh = () => learn(cameraKit.getPermission());
  appState.subscribe((current) => current === 'active' && refresh());

  // A double tap asks once.
  let asking = null;
  const request = () =>
    (asking ??= learn(cameraKit.requestPermission()).finally(() => (asking = null)));

  return { state, refresh, request };
}
