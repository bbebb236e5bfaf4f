import type {
  Resource,
  ResponseSwitches,
  Switches,
} from '../../feed-server/switches';
import { SelectField, TextForm } from './fields';
import type { FeedControlProps } from './useFeedControl';

const RESPONSE_OPTIONS: Record<string, ResponseSwitches> = {
  Normal: {},
  'Error 500': { errorStatus: 500 },
  'Error 429': { errorStatus: 429, retryAfterSeconds: 60 },
  'Slow (5 s)': { latencyMs: 5000 },
  'No response': { isHanging: true },
  'Not modified (304)': { isNotModified: true },
  Truncated: { isTruncated: true },
  'Captive portal': { isCaptivePortal: true },
};

const RESOURCE_GROUPS: Record<string, [Resource, ...Resource[]]> = {
  Timetable: ['stops', 'routes', 'trips'],
  'Live times': ['liveTrip', 'departures'],
  Posts: ['posts'],
};

export function FeedSection({
  state: { switches },
  sendCommand,
}: FeedControlProps) {
  const { removedStopIds } = switches;
  const changeSwitches = (body: Partial<Switches>) =>
    sendCommand({ method: 'PATCH', path: 'switches', body });

  return (
    <section>
      <h2>Feeds</h2>
      {Object.entries(RESOURCE_GROUPS).map(([label, resources]) => (
        <SelectField
          key={label}
          label={label}
          options={RESPONSE_OPTIONS}
          value={switches[resources[0]]}
          onChange={faults =>
            changeSwitches(
              Object.fromEntries(resources.map(resource => [resource, faults])),
            )
          }
        />
      ))}
      <TextForm
        label="Stop id"
        actionLabel="Remove"
        onSubmit={stopId =>
          changeSwitches({ removedStopIds: [...removedStopIds, stopId] })
        }
      />
      {removedStopIds.length > 0 && (
        <p>
          Removed at the next timetable refresh: {removedStopIds.join(', ')}
        </p>
      )}
      <TextForm
        label="Post text"
        actionLabel="Publish"
        onSubmit={text =>
          sendCommand({ method: 'POST', path: 'posts', body: { text } })
        }
      />
      <button onClick={() => sendCommand({ method: 'POST', path: 'reset' })}>
        Reset the feed server
      </button>
    </section>
  );
}
