export const { geolocation } = navigator;
