import { LISTEN_HOST, PORTS } from '../addresses';
import { connectAdmin } from '../adminClient';
import { createFileServer } from './fileServer';

createFileServer(connectAdmin(), Date).listen(PORTS.files, LISTEN_HOST);
