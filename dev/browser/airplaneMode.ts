import axios, {AxiosError} from 'axios';
import type {Services} from '../../src/device';

/** The panel's switch sets this attribute on the frame that holds the app. */
const isOn = (): boolean => window.frameElement?.getAttribute('data-airplane-mode') === 'true';

/** While the mode is on, the app is told that it is offline and its calls really fail. */
export function withAirplaneMode(services: Services): Services {
  const send = axios.getAdapter(axios.defaults.adapter);
  return {
    ...services,
    server: {
      ...services.server,
      adapter: request =>
        isOn()
          ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request))
          : send(request),
    },
    connectivity: {
      watch(listener) {
        let connected = true;
        const report = (): void => listener(connected && !isOn());
        const switched = new MutationObserver(report);
        if (window.frameElement) {
          switched.observe(window.frameElement, {attributes: true});
        }
        const stop = services.connectivity.watch(online => {
          connected = online;
          report();
        });
        return () => {
          switched.disconnect();
          stop();
        };
      },
    },
  };
}
