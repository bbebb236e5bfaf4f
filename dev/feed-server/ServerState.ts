import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { ValidationError } from 'yup';
import type { Instant } from '../../src/domain/time/calendar';
import type { Feed } from '../fixtures/feedTypes';
import { getFeedIndex } from './feedIndex';
import { removeStops } from './removeStops';
import {
  DEFAULT_SWITCHES,
  type Resource,
  type ResponseSwitches,
  type Switches,
  type TripSwitches,
} from './switches';
import { switchesSchema, tripSwitchesSchema } from './switchSchemas';

/** The feed, the clock and the switches of one server. Setters throw yup's `ValidationError`. */
export class ServerState {
  /** The feed as served, without `switches.removedStopIds`. */
  feed: Feed;
  switches = DEFAULT_SWITCHES;
  readonly switchesByTripId = new Map<string, TripSwitches>();
  readonly isSimulated: boolean;
  private sourceFeed: Feed;
  private clockOffsetMs = 0;
  private readonly getBaseNow: () => Instant;

  constructor(feed: Feed, getNow: () => Instant, isSimulated: boolean) {
    this.feed = feed;
    this.sourceFeed = feed;
    this.getBaseNow = getNow;
    this.isSimulated = isSimulated;
  }

  getNow(): Instant {
    return this.getBaseNow() + this.clockOffsetMs;
  }

  /** The clock continues from `now` at the rate of the base clock. */
  setNow(now: Instant): void {
    this.clockOffsetMs = now - this.getBaseNow();
  }

  setFeed(feed: Feed): void {
    this.sourceFeed = feed;
    this.feed = removeStops(feed, this.switches.removedStopIds);
  }

  getResponseSwitches(resource: Resource): ResponseSwitches {
    return { ...this.switches.allResources, ...this.switches[resource] };
  }

  setSwitches(changes: Partial<Switches>): void {
    switchesSchema.validateSync(changes);
    const unknownStopId = changes.removedStopIds?.find(
      stopId => !getFeedIndex(this.sourceFeed).tripsByStopId.has(stopId),
    );
    if (unknownStopId !== undefined) {
      throw new ValidationError(`stopId "${unknownStopId}" is not in the feed`);
    }
    this.switches = { ...this.switches, ...omitBy(changes, isNil) };
    if (changes.removedStopIds) {
      this.setFeed(this.sourceFeed);
    }
  }

  getTripSwitches(tripId: string): TripSwitches {
    return { ...this.switches.allTrips, ...this.switchesByTripId.get(tripId) };
  }

  setTripSwitches(tripId: string, changes: TripSwitches): void {
    tripSwitchesSchema.validateSync(changes);
    const merged = { ...this.switchesByTripId.get(tripId), ...changes };
    this.switchesByTripId.set(tripId, omitBy(merged, isNil));
  }

  resetSwitches(): void {
    this.switchesByTripId.clear();
    this.setSwitches(DEFAULT_SWITCHES);
  }
}
