const url = new URL(window.location.href);

/** `?data=NAME` replaces the stored database. `?currency=EUR` sets a fresh install's currency. */
export const LAUNCH_OPTIONS = {
  dataSetName: url.searchParams.get('data'),
  currencyCode: url.searchParams.get('currency') ?? 'USD',
};

// Removed before the router reads the address, so that a reload keeps the data.
url.searchParams.delete('data');
window.history.replaceState(null, '', url);
