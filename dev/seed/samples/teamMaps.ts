import type { BranchData } from '@/src/lib/model/branchData';

import { buildSampleContent, buildTask } from './sampleContent';

const INTERVIEW_NOTE =
  '<h2>What we heard</h2>' +
  '<p>Five of eight people plan on the way to work, <b>with one hand</b> and often with no signal.</p>' +
  '<ul><li>Adding an item must take one tap</li><li>They paste lists from chat</li>' +
  '<li><i>Nobody</i> wants to pick a template first</li></ul>' +
  '<h3>Next</h3>' +
  '<ul data-type="checkbox"><li checked>Send thank-you notes</li><li>Book three more calls</li></ul>';

export function buildLaunchMap(ownerId: string, editorId: string): BranchData {
  return buildSampleContent(
    [
      { depth: 0, text: 'Spring launch', icon: 'rocket-outline' },
      { depth: 1, text: 'Research', icon: 'search-outline', side: 'right' },
      {
        depth: 2,
        text: 'User interviews',
        note: INTERVIEW_NOTE,
        links: [
          'https://docs.example.com/research/interview-script',
          'https://example.org/articles/asking-better-questions',
        ],
      },
      { depth: 2, text: 'Pricing survey', task: buildTask(ownerId, 0, { priority: 1 }) },
      { depth: 2, text: 'Competitors', collapsed: true },
      { depth: 3, text: 'Paper notebooks' },
      { depth: 3, text: 'Shared spreadsheets' },
      { depth: 3, text: 'Group chats' },
      { depth: 1, text: 'Product', icon: 'cube-outline', side: 'right' },
      {
        depth: 2,
        text: 'Onboarding flow',
        task: buildTask(ownerId, 4),
        links: ['https://design.example.com/onboarding'],
      },
      { depth: 2, text: 'Offline mode', task: buildTask(editorId, 9, { priority: 1 }) },
      { depth: 2, text: 'Beta build', task: buildTask(ownerId, -3, { done: true }) },
      { depth: 1, text: 'Marketing', icon: 'megaphone-outline', side: 'right' },
      { depth: 2, text: 'Landing page', task: buildTask(editorId, 6) },
      { depth: 2, text: 'Press kit', task: { assigneeId: ownerId, priority: 3 } },
      { depth: 1, text: 'Goals', icon: 'flag-outline', side: 'left' },
      { depth: 2, text: '2,000 sign-ups in May' },
      { depth: 2, text: 'Half come back in week two' },
      { depth: 1, text: 'Risks', icon: 'warning-outline', side: 'left' },
      {
        depth: 2,
        text: 'Store review runs late',
        fillColor: '#FFB340',
        note: '<p>Submit <b>ten days early</b> and release by hand.</p>',
      },
      { depth: 2, text: 'Too few beta testers' },
      { depth: 1, text: 'Launch day', icon: 'calendar-outline', side: 'left' },
      { depth: 2, text: 'Newsletter at 9:00' },
      { depth: 2, text: 'Support rota' },
      { depth: 2, text: 'Cake 🎂' },
    ],
    {
      connections: [['Beta build', 'Landing page', 'feeds']],
      slides: ['Spring launch', 'Goals', 'Research', 'Product', 'Marketing', 'Risks', 'Launch day'],
    },
  );
}

export function buildOffsiteMap(ownerId: string, editorId: string): BranchData {
  return buildSampleContent(
    [
      { depth: 0, text: 'Team offsite', icon: 'bonfire-outline' },
      { depth: 1, text: 'Venue', icon: 'home-outline', side: 'right' },
      {
        depth: 2,
        text: 'Book the venue',
        task: buildTask(editorId, -1, { priority: 1 }),
        links: ['https://example.com/lake-house'],
      },
      { depth: 2, text: 'Step-free rooms' },
      { depth: 1, text: 'Agenda', icon: 'list-outline', side: 'right' },
      { depth: 2, text: 'Thursday' },
      { depth: 3, text: 'Lakeside walk' },
      { depth: 3, text: 'The year in review' },
      { depth: 2, text: 'Friday' },
      { depth: 3, text: 'Pick three priorities' },
      { depth: 1, text: 'Travel', icon: 'train-outline', side: 'left' },
      { depth: 2, text: 'Group tickets', task: buildTask(ownerId, 5) },
      { depth: 1, text: 'Food', icon: 'restaurant-outline', side: 'left' },
      { depth: 2, text: 'Ask about allergies', task: buildTask(ownerId, -2, { done: true }) },
      {
        depth: 1,
        text: 'Budget',
        icon: 'wallet-outline',
        side: 'left',
        note: '<p>Up to <b>350 a person</b>, travel included.</p>',
      },
    ],
    { connections: [['The year in review', 'Pick three priorities', 'shapes']] },
  );
}

export function buildHiringMap(ownerId: string): BranchData {
  return buildSampleContent(
    [
      { depth: 0, text: 'Hiring process', icon: 'people-outline' },
      { depth: 1, text: 'Define the role', side: 'left' },
      { depth: 2, text: 'What success looks like' },
      { depth: 2, text: 'Salary range' },
      { depth: 1, text: 'Find people', side: 'left' },
      { depth: 2, text: 'Write the advert', task: buildTask(ownerId, 2) },
      { depth: 2, text: 'Ask for referrals' },
      { depth: 2, text: 'Local meet-ups' },
      { depth: 1, text: 'Interview', icon: 'chatbubbles-outline', side: 'right' },
      { depth: 2, text: 'Intro call' },
      { depth: 2, text: 'Work sample', note: '<p>Two hours at most, and <b>always paid</b>.</p>' },
      { depth: 2, text: 'Meet the team' },
      { depth: 2, text: 'Score alone, then discuss' },
      { depth: 1, text: 'Offer', icon: 'ribbon-outline', side: 'right' },
      { depth: 2, text: 'Call within two days' },
    ],
    { slides: ['Define the role', 'Find people', 'Interview', 'Offer'] },
  );
}
