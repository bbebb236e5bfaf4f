import { App } from '../../../App';
import { LINK_PREFIX } from '../../../src/domain/links/createTripUrl';
import { createFakePhone } from '../../fakes/fakePhone';
import {
  createObservableState,
  observeField,
} from '../../fakes/observableState';
import { BasemapUrlContext } from '../map/mapContexts';
import { PreviewMapLine } from '../map/PreviewMapLine';
import { PreviewMapMarker } from '../map/PreviewMapMarker';
import { PreviewMapView } from '../map/PreviewMapView';
import type { PreviewSettings } from '../previewSettings';
import { failRequestsWhileOffline } from './failRequestsWhileOffline';
import { openBrowserStores } from './openBrowserStores';
import { PhoneContext } from './PhoneContext';
import { PreviewWebView } from './PreviewWebView';
import { simulateFontScale } from './simulateFontScale';
import { SystemBars } from './SystemBars';
import './phone.css';

/** The preview's counterpart of index.js: it hands the fakes to the real app. */
export async function createPage(settings: PreviewSettings) {
  const { stores, flushStores } = await openBrowserStores(settings);
  const phone = createFakePhone(
    {
      configuration: settings.configuration,
      stores,
      MapView: PreviewMapView,
      MapMarker: PreviewMapMarker,
      MapLine: PreviewMapLine,
      WebView: PreviewWebView,
    },
    () => Date.now() + settings.clockOffsetMs,
    settings.phone,
  );
  const insets = createObservableState(settings.insets);
  phone.deepLinks.adapter.subscribe(navigateToLink);
  failRequestsWhileOffline(phone.adapters.isOnline);
  simulateFontScale(observeField(phone.state, 'fontScale'));
  window.previewControls = { phone, insets, flushStores };

  return (
    <PhoneContext value={phone}>
      <BasemapUrlContext value={settings.basemapUrl}>
        <SystemBars insets={insets} />
        <App adapters={phone.adapters} />
      </BasemapUrlContext>
    </PhoneContext>
  );
}

/** In a browser React Navigation follows the history, not the deep link adapter. */
function navigateToLink(url: string) {
  history.pushState(null, '', url.replace(LINK_PREFIX, '/'));
  window.dispatchEvent(new PopStateEvent('popstate'));
}
