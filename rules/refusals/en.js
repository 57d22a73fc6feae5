export default {
  // Fields
  required: 'Please fill this in.',
  too_long: 'This text is too long.',
  unreadable_text: 'This text has a character that we cannot read.',
  invalid_time: 'Give a real date and time, with its time zone.',
  skipped_time: 'That time does not exist: the clocks go forward that night.',
  two_times: 'Give a pickup time or an arrival time, not both.',
  ends_before_start: 'The end must come after the start.',
  invalid_email: 'Enter an e-mail address such as name@example.com.',
  invalid_code: 'The code has six digits.',
  invalid_phone: 'Enter a phone number, with its country code if it is not French.',
  invalid_seats: 'Give 1 to 8 seats, without the driver’s.',
  invalid_card_number: 'Check the card number.',
  invalid_expiry: 'Enter the expiry date as it is on the card.',
  invalid_cvc: 'The security code has 3 or 4 digits.',
  invalid_flight_number:
    'A flight number is 2 letters or digits, then 1 to 4 digits, such as LX1234.',
  'invalid_flight_number.three_letters':
    'Use the airline’s two-character code: U21234 for EZY1234, or LX1234 for SWR1234.',
  'invalid_flight_number.missing': 'An airport trip needs a flight number, such as LX1234.',
  invalid_passengers: 'Choose 1 to 7 passengers.',
  too_many_passengers: 'A Sedan takes up to 4 passengers. Choose the Van.',
  invalid_luggage: 'Choose 0 to 10 bags.',
  note_too_long: 'Keep it to 300 characters.',
  message_too_long: 'A message is limited to 1000 characters.',
  invalid_amount: 'Enter an amount above zero.',

  // Requests
  invalid_request: ({ field, problem }) => `Invalid ${field}: ${problem}`,
  'invalid_request.unreadable': 'The request is not valid JSON, or its address is malformed.',
  too_large: 'The request is too large.',
  unsupported_type: 'Send the request as application/json.',
  rate_limited: 'Too many requests. Please wait a moment and try again.',
  not_found: 'We could not find that.',
  server_error: 'Something went wrong on our side. Please try again.',
  refused: 'The server refused this request.',

  // Accounts
  signed_out: 'Please sign in again.',
  forbidden: 'Your account cannot do this.',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_unavailable: 'We could not send the e-mail. Please try again in a moment.',
  awaiting_approval:
    'Awaiting approval. You can go online once an operator has approved your account.',
  'awaiting_approval.rejected': 'Your application was not approved, so you cannot go online.',
  already_approved: 'Your application has already been approved.',
  trip_active: 'You already have a trip under way.',
  'trip_active.named': ({ drop, when }) =>
    `Your trip to ${drop} (${when}) is still active. Finish or cancel it first.`,
  'trip_active.driver': 'This driver still has a trip. Reassign it first.',
  limit_reached: ({ max }) => `You can have up to ${max} of these. Remove one first.`,

  // Quotes and booking
  outside_area: 'Outside our service area',
  'outside_area.two_airports':
    'Outside our service area: one end of the trip must be in the French Alps.',
  same_place: 'The pickup and the drop-off are the same place.',
  no_route: 'No open road joins these two places at that time.',
  'no_route.closed': ({ name }) =>
    `No open road joins these two places: ${name} is closed on that date.`,
  'no_route.far_pickup': 'The pickup is more than 1 km from a street where a car can stop.',
  'no_route.far_drop': 'The drop-off is more than 1 km from a street where a car can stop.',
  too_soon: 'A scheduled trip must be at least 30 minutes ahead.',
  too_far_ahead: 'A scheduled trip can be at most 90 days ahead.',
  quote_expired: 'This price has expired. Please check the new one.',
  'quote_expired.road_closed': ({ name }) =>
    `${name} has just closed. Please check the new route and price.`,
  quote_mismatch: 'That quote is not a new time for this trip.',

  // Payment
  card_declined: ({ reason }) => `Your bank declined the card: ${reason}`,
  card_expired: 'This card has expired.',
  card_in_use: 'This card pays for a trip that has not ended.',
  payment_unavailable: 'The bank did not answer. Please try again: you will not pay twice.',
  fee_changed: ({ fee }) => `The cancellation fee is now ${fee}. Please confirm again.`,
  refund_too_large: ({ left }) => `At most ${left} can still be refunded on this trip.`,
  refund_refused: ({ reason }) => `The bank refused the refund: ${reason}`,

  // Trips
  trip_cancelled: 'This trip has been cancelled.',
  trip_ended: 'This trip has ended.',
  trip_started: 'This trip has already started.',
  wrong_step: 'The trip is not at that step.',
  too_late_to_change: 'This trip can no longer be changed, as its driver is being sent.',
  offer_gone: 'This offer is no longer open.',
  already_assigned: 'A driver has just taken this trip.',
  driver_busy: 'This driver has another trip at that time.',
  driver_unsuitable: 'This driver is not approved, or the vehicle does not fit the trip.',
  not_tracking: 'The car can be followed from acceptance until the trip ends.',
  chat_closed: 'Chat is open from acceptance until the trip ends.',
  not_completed: 'A trip can be rated once it is completed.',
  already_rated: 'You have already rated this trip.',
};
