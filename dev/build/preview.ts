import { exportProject } from './expo';

void exportProject('dev');
