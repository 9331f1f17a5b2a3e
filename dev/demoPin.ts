export const DEMO_PIN = '4821';
