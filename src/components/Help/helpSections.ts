export const HELP_SECTIONS = [
  {
    title: 'Searching for a stop',
    paragraphs: [
      'On *Stops*, type any part of a stop’s name or code. Capitals, accents and word order don’t matter.',
      '*Nearest* lists the 50 stops closest to you, in a straight line. Stops that share a name are usually on opposite sides of the road, so check the code and the direction.',
      'You can also browse on *Map*, or pick a route on *Routes* to see its stops in order.',
    ],
  },
  {
    title: 'Live times',
    paragraphs: [
      'A coach is *Late* when it is more than 2 minutes behind the timetable, and *Early* when it is more than 1 minute ahead. *Scheduled only* means that there is no live time for it, not that it is cancelled.',
      'A green signal icon marks a live countdown, and *Sched.* is the time in the timetable.',
      'Tap a departure to follow the coach stop by stop or on the map. If we have not heard from a coach for 5 minutes, its marker turns grey and shows when it was last seen.',
      'A coach with no live time leaves the list at its scheduled time, even if it is running late. Tap *Waiting for an earlier coach?* under the list to find it.',
    ],
  },
  {
    title: 'Planning a trip',
    paragraphs: [
      'On *Routes*, tap *Find a direct coach* and choose where you start, where you finish and the day you board. Only stops that you can reach without changing are offered.',
      'Each route also has a *Timetable*. Pick a day, and use the arrows to move a week forward or back. A dash means that the coach does not stop there, and *+1* means the next day.',
      '*Last coach* marks the day’s final departure to that destination. *Open in Maps* on a stop shows it in your maps app, for directions.',
    ],
  },
  {
    title: 'My trip and reminders',
    paragraphs: [
      'Open a coach from a stop or from *Find a direct coach*, then tap *Save as my trip* or the bookmark. You can also tap any stop on its route and choose *I board here* or *I get off here*. Waypost then counts down to your stops.',
      'Up to 5 trips stay at the top of *Favorites* until 3 hours after you arrive. To remove one sooner, open it and tap the bookmark, or tap *Edit* on Favorites.',
      'Tap your stop in a saved trip to set a reminder 5, 10, 15 or 30 minutes before you board or get off. A late coach can make up time while Waypost is closed, so the reminder may come early rather than too late. It tells you which time it is based on. Open Waypost to check for a cancellation, as it cannot do so while closed.',
    ],
  },
  {
    title: 'Meeting someone',
    paragraphs: [
      'Open the stop and choose *Arrivals*. A late coach stays on the list with its expected time. If it has no live time, look under *Due earlier, not confirmed*, where it stays for 3 hours.',
      'If someone is meeting you, tap the share button while following your coach, or tap a stop and choose *Share arrival*. The message gives the time and any delay, and they don’t need Waypost to read it.',
    ],
  },
  {
    title: 'Favorites',
    paragraphs: [
      'Tap the star beside a stop to keep it on *Favorites* with its next coach. You can keep 30 stops.',
      'Swipe a stop to the left to remove it, or hold it and drag to move it. *Edit* does the same with buttons. If you remove one by mistake, tap *Undo*.',
      'Favorites are kept on this phone. There is no account.',
    ],
  },
  {
    title: 'Your location',
    paragraphs: [
      'Waypost asks for your location only when you choose *Nearest* or open *Map*. It uses it on your phone to work out distances, and never stores or sends it.',
      'Everything else works without it. If you change your mind, tap *Enable location* to open your phone’s settings.',
    ],
  },
  {
    title: 'Using the app offline',
    paragraphs: [
      'After the first download, stops, routes, timetables, direct coaches and favorites all work without a signal. The timetable updates by itself when you open the app and it is over a day old. To update it now, tap *Refresh timetable* in *About*.',
      'Offline you see scheduled times, with a note of the last delay that Waypost knew. A saved trip keeps counting down as an estimate, and reminders still arrive. Maps and new posts need a connection.',
    ],
  },
  {
    title: 'Service updates',
    paragraphs: [
      'Diversions, closed stops and other announcements are in *News*, under *More* and below each stop’s list of coaches. A dot on *More* means that there is a post you have not read.',
    ],
  },
];
