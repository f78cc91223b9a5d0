const url = new URL(window.location.href);

/**
 * `?data=NAME` replaces the stored database. `?currency=EUR` sets a fresh install's currency.
 * `?fontScale=2` sets the phone's text size. `?fault=open` makes opening the database fail once.
 */
export const LAUNCH_OPTIONS = {
  dataSetName: url.searchParams.get('data'),
  currencyCode: url.searchParams.get('currency') ?? 'USD',
  fontScale: Number(url.searchParams.get('fontScale')) || 1,
  databaseFault: url.searchParams.get('fault'),
};

// Removed before the router reads the address, so that a reload keeps the data.
url.searchParams.delete('data');
url.searchParams.delete('fault');
window.history.replaceState(null, '', url);
