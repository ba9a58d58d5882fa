export const ENROLMENT_BADGES = {
  confirmed: { labelKey: 'enrolmentStatus.confirmed', color: 'success' },
  attending: { labelKey: 'enrolmentStatus.attending', color: 'success' },
  completed: { labelKey: 'enrolmentStatus.completed', color: 'primary' },
  cancelled: { labelKey: 'enrolmentStatus.cancelled', color: 'textSecondary' },
  no_show: { labelKey: 'enrolmentStatus.noShow', color: 'warning' },
};

/** Replaces `confirmed` and `attending` once the run is over. */
export const ENDED_BADGE = { labelKey: 'enrolmentStatus.ended', color: 'textSecondary' };
