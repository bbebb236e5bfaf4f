import { useRef, useState } from 'react';
import { PHONE_MODELS, type PreviewSettings } from '../previewSettings';
import { SelectField } from './fields';
import { FeedSection } from './FeedSection';
import { LocationSection } from './LocationSection';
import { PhoneOutputSection } from './PhoneOutputSection';
import { PhoneSection } from './PhoneSection';
import { TripSection } from './TripSection';
import { useFeedControl } from './useFeedControl';
import { usePhoneFrame } from './usePhoneFrame';

const MODEL_OPTIONS = {
  '390 × 844': PHONE_MODELS.regular,
  '320 × 568': PHONE_MODELS.small,
};
const THEME_OPTIONS = { System: 'light dark', Light: 'light', Dark: 'dark' };

/** The app in a phone frame, beside the switches of the phone and the feed server. */
export function Workbench({ settings }: { settings: PreviewSettings }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  const [model, setModel] = useState(PHONE_MODELS.regular);
  const [colorScheme, setColorScheme] = useState(THEME_OPTIONS.System);
  const phone = usePhoneFrame(frameRef, model.insets);
  const control = useFeedControl(settings.feedServerUrl);

  return (
    <main className="workbench">
      {/* An iframe's color-scheme sets prefers-color-scheme inside it. */}
      <iframe
        ref={frameRef}
        title="Phone"
        src={initialUrl}
        width={model.width}
        height={model.height}
        style={{ colorScheme, borderRadius: model.insets.top }}
      />
      <aside aria-label="Switches">
        <header>
          <h1>Waypost preview</h1>
          <p>{settings.configuration.operatorName}</p>
          {control.error && <p role="alert">{control.error.message}</p>}
        </header>
        {phone && (
          <>
            <PhoneSection phone={phone}>
              <SelectField
                label="Theme"
                options={THEME_OPTIONS}
                value={colorScheme}
                onChange={setColorScheme}
              />
              <SelectField
                label="Screen"
                options={MODEL_OPTIONS}
                value={model}
                onChange={setModel}
              />
            </PhoneSection>
            <LocationSection phone={phone} />
            <PhoneOutputSection phone={phone} />
          </>
        )}
        {control.state && (
          <>
            <TripSection
              state={control.state}
              sendCommand={control.sendCommand}
              openTripId={getOpenTripId()}
            />
            <FeedSection
              state={control.state}
              sendCommand={control.sendCommand}
            />
          </>
        )}
      </aside>
    </main>
  );
}

/** `usePhoneFrame` mirrors the app's path in the address bar. */
function getOpenTripId(): string | undefined {
  const [, screenName, tripId] = location.pathname.split('/');
  return screenName === 'trips' && tripId
    ? decodeURIComponent(tripId)
    : undefined;
}
