import { call, callAndResume, section, select } from './parts.js';

const MODES = {
  none: 'Answers normally',
  delay: 'Answers after 5 seconds',
  fail: 'Fails (503)',
  refuse: 'Refuses the session (401)',
};

export function faultsSection() {
  const mode = select('Backend', MODES, chosen =>
    callAndResume('PUT', '/sandbox/faults', { mode: chosen, delayMs: 5000 }),
  );
  call('GET', '/sandbox/faults').then(faults => {
    mode.value = faults.mode;
  });
  return section('Backend', mode);
}
