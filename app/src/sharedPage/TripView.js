import { isAtPickup, isSilent } from '#rules/arrival.js';
import { useNow } from '../hooks/common/useNow';
import { useSteadyArrival } from '../hooks/live/useSteadyArrival';
import { headlineOf, trueStatus } from '../utils/headline';
import { TripMap } from './TripMap';
import { useSize } from './useSize';

function Driver({ driver: { name, rating, vehicle }, reader: { t, number } }) {
  return (
    <div className="driver">
      <div>
        <strong>{name || t('live.yourDriver')}</strong>
        {rating ? (
          <span
            className="rating"
            role="img"
            aria-label={t('live.rated', { stars: number(rating) })}
          >
            {number(rating)}
          </span>
        ) : null}
        <p>
          {vehicle.make} {vehicle.model}
        </p>
      </div>
      <span className="plate">{vehicle.plate}</span>
    </div>
  );
}

function MeetingPoint({ point: { name, directions, address }, reader: { t, language } }) {
  return (
    <div className="notice">
      <h2>{t('live.meetingPoint')}</h2>
      <strong>{address ?? name[language]}</strong>
      {directions && <p>{directions[language]}</p>}
    </div>
  );
}

function Headline({ trip, now, reader }) {
  const { position, scheduledFor } = trip;
  const arrivesAt = useSteadyArrival(position);
  const abroad = reader.isAbroadAt(scheduledFor ?? now);
  const scene = { ...reader, trip, position, arrivesAt, now, abroad };
  const { outlook, title, detail, zone, isMoving } = headlineOf(scene);
  const day = outlook === 'booked' && scheduledFor && reader.day(scheduledFor);
  return (
    <div>
      {(day || zone) && <p className="label">{[day, zone].filter(Boolean).join(' · ')}</p>}
      <h1>{title}</h1>
      <p>{detail}</p>
      {isMoving && (
        <progress
          value={String(position.progress)}
          aria-label={reader.t(`live.progress.${position.leg}`)}
        />
      )}
    </div>
  );
}

export function TripView({ trip, offline, reader }) {
  const { t } = reader;
  const { position, driver, meetingPoint } = trip;
  const now = useNow();
  const stale = isSilent(position, now);
  const [map, size] = useSize();
  const [sheet, covered] = useSize();
  const status = stale ? t('live.stale') : t(`status.${trueStatus(trip)}`);
  return (
    <div className={stale ? 'stale' : undefined}>
      <div ref={map} className="map" data-testid="map">
        {size && covered && (
          <TripMap
            size={size}
            bottom={covered.height}
            goal={trip.goal}
            leg={position?.leg ?? 'pickup'}
            car={position?.updatedAt ? position : null}
            route={isAtPickup(trip) || position?.stayUntil ? null : position?.routePolyline}
            reader={reader}
          />
        )}
      </div>
      <header>
        <img src="/icon.svg" alt="Mountain Ride" width="44" height="44" />
        <span className="pill" role="status">
          {offline ? t('sharedPage.offline') : status}
        </span>
      </header>
      <section ref={sheet} className="sheet" tabIndex={0}>
        <Headline trip={trip} now={now} reader={reader} />
        {trip.cutOff && <p className="notice warning">{t('sharedPage.cutOff')}</p>}
        {driver && <Driver driver={driver} reader={reader} />}
        {meetingPoint && <MeetingPoint point={meetingPoint} reader={reader} />}
      </section>
    </div>
  );
}
