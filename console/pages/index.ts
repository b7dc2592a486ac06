import {AuditLogPage} from './AuditLogPage';
import {CoursesPage} from './courses/CoursesPage';
import {FindPage} from './find/FindPage';
import {LivesPage} from './LivesPage';
import {MembershipsPage} from './memberships/MembershipsPage';
import {type ConsolePage, queuePages} from './queuePages';
import {ShippingPage} from './shipping/ShippingPage';
import {TodayPage} from './TodayPage';

/** In the sidebar's order. The first is the home page. */
export const pages: [ConsolePage, ...ConsolePage[]] = [
  {path: 'today', title: 'today.title', icon: 'view-dashboard-outline', Body: TodayPage},
  {path: 'find', title: 'find.title', icon: 'magnify', Body: FindPage},
  ...queuePages,
  {path: 'shipping', title: 'shipping.title', icon: 'truck-outline', Body: ShippingPage},
  {path: 'lives', title: 'lives.title', icon: 'video-outline', Body: LivesPage},
  {path: 'courses', title: 'courses.title', icon: 'school-outline', Body: CoursesPage},
  {path: 'memberships', title: 'memberships.title', icon: 'crown-outline', Body: MembershipsPage},
  {path: 'audit-log', title: 'audit.title', icon: 'history', Body: AuditLogPage},
];
