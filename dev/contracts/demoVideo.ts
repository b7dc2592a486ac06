export const DEMO_VIDEOS = '/dev/videos/';
