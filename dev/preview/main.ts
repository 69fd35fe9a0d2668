import './base.css';

// The phone frame holds this same page in a narrow iframe, where it shows only the app.
const wideWindowQuery = matchMedia('(min-width: 720px)');
wideWindowQuery.addEventListener('change', () => location.reload());

if (location.hostname !== 'localhost') {
  // The server accepts a sign-in redirect only to this host name.
  location.hostname = 'localhost';
} else if (wideWindowQuery.matches) {
  import('./panel/main');
} else {
  import('./phone/main');
}
