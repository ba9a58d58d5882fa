import { formatRelativeDate } from './relativeDates.js';

export const SAMPLE_VENUES = [
  {
    id: 'harbour',
    name: 'Harbour Training Centre',
    address: '12 Quay Street, Bristol',
    city: 'Bristol',
    lat: 51.4545,
    lng: -2.5879,
  },
  {
    id: 'northgate',
    name: 'Northgate House',
    address: '3 Northgate Row, Leeds',
    city: 'Leeds',
    lat: 53.8008,
    lng: -1.5491,
  },
  { id: 'riverside', name: 'Riverside Yard', address: 'Unit 4, Ferry Road, Cardiff', city: 'Cardiff' },
  { id: 'boatyard', name: 'The Old Boatyard', address: '7 Malpas Road, Truro', city: 'Truro' },
  { id: 'online', name: 'Online classroom', address: 'https://meet.example.com/northgate' },
  { id: 'video-call', name: 'Video call', online: true },
];

// id, title, category, city, days until the announced start (null for none), description.
const COURSE_ROWS = [
  [
    'first-aid',
    'First Aid at Work',
    'Safety',
    'Bristol',
    null,
    'Three days of CPR, bleeding, burns and shock, ending with a practical assessment.',
  ],
  [
    'fire-safety',
    'Fire Safety',
    'Safety',
    'Bristol',
    40,
    'Spot fire risks, lead an evacuation and put out a live fire with the right extinguisher.',
  ],
  [
    'heights',
    'Working at Height',
    'Safety',
    'Cardiff',
    null,
    `<p>One day on ladders, towers and harnesses. Our <b>mobile training rig</b> tours Wales and the South West.</p>
<ul><li>Inspect and fit a harness</li><li>Choose an anchor point</li><li>Take part in a rescue drill</li></ul>
<p>Read the <a href="https://example.com/medical">medical requirements</a> before you book.</p>`,
  ],
  [
    'confined-spaces',
    'Confined Spaces',
    'Safety',
    'Leeds',
    14,
    'Permits, gas testing and escape sets for tanks, pits and tunnels.',
  ],
  [
    'refresher',
    'First Aid Refresher',
    'Safety',
    'Bristol',
    29,
    'Half a day of practice for qualified first aiders.',
  ],
  [
    'manual-handling',
    'Manual Handling',
    'Safety',
    'Cardiff',
    42,
    'Lift, carry and push without hurting your back.',
  ],
  [
    'risk',
    'Risk Assessment',
    'Safety',
    'Bristol',
    null,
    'Write an assessment of your own workplace and get it reviewed.',
  ],
  [
    'teams',
    'Leading Small Teams',
    'Leadership',
    'Leeds',
    null,
    'Delegation, feedback and one-to-ones for people in their first leading role.',
  ],
  [
    'planning',
    'Project Planning',
    'Leadership',
    'Leeds',
    70,
    'Turn a goal into milestones, estimates and a plan that survives change.',
  ],
  [
    'conversations',
    'Difficult Conversations',
    'Leadership',
    'Cardiff',
    85,
    'Rehearse the talks you have been putting off, with a professional actor.',
  ],
  [
    'excel',
    'Excel for Finance',
    'Digital skills',
    'Online',
    null,
    'Lookups, pivot tables and a cash flow model you can take home.',
  ],
  [
    'privacy',
    'Data Protection Basics',
    'Digital skills',
    'Online',
    null,
    'A self-paced week on handling personal data, with a tutor on call.',
  ],
  [
    'cafe',
    'Café Hygiene',
    'Food',
    'Bristol',
    21,
    'Cleaning, cooking, chilling and allergens for small kitchens.',
  ],
];

export function buildSampleCourses() {
  return COURSE_ROWS.map(([id, title, category, city, dayOffset, description]) => ({
    id,
    title,
    category,
    city,
    description,
    nextStart: dayOffset && formatRelativeDate(dayOffset, '09:00'),
  }));
}
