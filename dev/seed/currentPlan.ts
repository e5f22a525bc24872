import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { CATALOG } from './catalog';
import { type BookingOutcome, type BookingPlan, getLocalInstant, type SessionPlan } from './plan';

function roundDownToQuarterHour(instant: Date): Date {
  return roundToNearestMinutes(instant, { nearestTo: 15, roundingMethod: 'floor' });
}

function planBooking(names: string, outcome: BookingOutcome, createdAt: Date): BookingPlan {
  return { participantNames: names.split(', '), outcome, createdAt };
}

/** A session that is inside the check-in window and partly checked in. */
function planImminentSession(now: Date): SessionPlan {
  const createdAt = subDays(now, 4);
  return {
    offeringKey: 'ridge',
    startsAt: min([roundDownToQuarterHour(addMinutes(now, 45)), getLocalInstant(now, 0, '23:45')]),
    bookings: [
      { ...planBooking('Amara, Tunde, Ife', 'checked_in', createdAt), checkedInAt: subMinutes(now, 8) },
      { ...planBooking('Jonas, Lea', 'checked_in', createdAt), checkedInAt: subMinutes(now, 3) },
      { ...planBooking('Rafael, Bia, Caio, Duda', 'confirmed', createdAt), note: 'Caio turns 12. Bring the cake.' },
      {
        ...planBooking('Élodie, Marc', 'confirmed', createdAt),
        messages: [
          {
            sentAt: subHours(now, 26),
            senderRole: 'traveler',
            text: 'Hello! Do we need proper hiking boots, or are trainers fine?',
          },
          {
            sentAt: subHours(now, 25),
            senderRole: 'partner',
            text: 'Boots are best: the last hour is loose rock. We lend poles at the start.',
          },
          {
            sentAt: subMinutes(now, 5),
            senderRole: 'traveler',
            text: 'We’re parking now, about ten minutes away.',
            isUnread: true,
          },
        ],
      },
    ],
  };
}

/** A session that ended less than an hour ago, so that its unchecked bookings are not yet no-shows. */
function planEndedSession(now: Date): SessionPlan {
  const createdAt = subDays(now, 5);
  return {
    offeringKey: 'forest',
    startsAt: roundDownToQuarterHour(subMinutes(now, CATALOG.forest.input.durationMin + 10)),
    bookings: [
      planBooking('Greta, Nils, Alva', 'checked_in', createdAt),
      planBooking('Omar, Layla', 'confirmed', createdAt),
      planBooking('Chloe', 'confirmed', createdAt),
    ],
  };
}

function planFullSession(now: Date): SessionPlan {
  const groups = [
    'Isabel, Jorge, Marta, Raúl, Eva, Hugo',
    'Anika, Rohan, Dev, Mira',
    'Tomás, Klára, Eliška, Jan, Petr',
    'Grace, Daniel, Ruth, Kofi, Abena',
  ];
  return {
    offeringKey: 'sunset',
    startsAt: getLocalInstant(now, 0, '20:30'),
    bookings: groups.map((names) => planBooking(names, 'checked_in', subDays(now, 6))),
  };
}

function planStormSession(now: Date): SessionPlan {
  return {
    offeringKey: 'ridge',
    startsAt: getLocalInstant(now, -3, '15:00'),
    bookings: [planBooking('Maya, Eitan', 'confirmed', subDays(now, 8))],
    cancellation: {
      cancelledAt: getLocalInstant(now, -4, '19:00'),
      message: 'A storm is forecast for the ridge, so we have to cancel. We hope to see you another day.',
    },
  };
}

/** Requests with about 3, 19 and 23 hours left. Their start times differ from the weekly ones. */
function planRequestedSessions(now: Date): SessionPlan[] {
  const question = 'Hi! One of us is a little afraid of heights. Is the path very exposed?';
  return [
    {
      offeringKey: 'ridge',
      startsAt: getLocalInstant(now, 3, '09:00'),
      bookings: [
        {
          ...planBooking('Hannah, Tom, Freya, Max', 'pending', subMinutes(now, 20 * 60 + 30)),
          messages: [{ sentAt: subHours(now, 2), senderRole: 'traveler', text: question, isUnread: true }],
        },
      ],
    },
    {
      offeringKey: 'forest',
      startsAt: getLocalInstant(now, 4, '12:30'),
      bookings: [planBooking('Kenji, Yui', 'pending', subMinutes(now, 4 * 60 + 30))],
    },
    {
      offeringKey: 'sunset',
      startsAt: getLocalInstant(now, 7, '20:00'),
      bookings: [planBooking('Mateo, Carla, Bruno, Alba, Iker, Vera', 'pending', subMinutes(now, 30))],
    },
  ];
}

/** Plans the sessions that Home shows, relative to `now`. */
export function planCurrentSessions(now: Date): SessionPlan[] {
  return [
    planImminentSession(now),
    planEndedSession(now),
    planFullSession(now),
    planStormSession(now),
    ...planRequestedSessions(now),
  ];
}
