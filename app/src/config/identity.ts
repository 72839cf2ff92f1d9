import appConfig from '../../app.json';

export const APP_NAME: string = appConfig.expo.name;
export const APP_VERSION: string = appConfig.expo.version;
