export const ENROLMENT_BADGES = {
  confirmed: { label: 'Confirmed', color: 'success' },
  attending: { label: 'Attending', color: 'success' },
  completed: { label: 'Completed', color: 'primary' },
  cancelled: { label: 'Cancelled', color: 'textSecondary' },
  no_show: { label: 'Did not attend', color: 'warning' },
};

/** Replaces `confirmed` and `attending` once the run is over. */
export const ENDED_BADGE = { label: 'Ended', color: 'textSecondary' };
