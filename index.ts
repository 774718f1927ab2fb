import { readAppConfig } from './src/lib/services/appConfig';
import { start } from './src/start';

// A release with purchases or attachments adds its `billing` and `fileStore` here.
start({ config: readAppConfig() });
