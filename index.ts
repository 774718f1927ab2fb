import { readAppConfig } from './src/lib/services/appConfig';
import { startApp } from './src/start';

// A release with purchases or attachments adds its `billing` and `fileStore` here.
startApp({ config: readAppConfig() });
