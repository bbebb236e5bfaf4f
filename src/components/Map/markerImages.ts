import cluster2 from '../../assets/markers/cluster-2.png';
import cluster3 from '../../assets/markers/cluster-3.png';
import cluster4 from '../../assets/markers/cluster-4.png';
import cluster5 from '../../assets/markers/cluster-5.png';
import cluster6 from '../../assets/markers/cluster-6.png';
import cluster7 from '../../assets/markers/cluster-7.png';
import cluster8 from '../../assets/markers/cluster-8.png';
import cluster9 from '../../assets/markers/cluster-9.png';
import cluster10 from '../../assets/markers/cluster-10.png';
import cluster20 from '../../assets/markers/cluster-20.png';
import cluster50 from '../../assets/markers/cluster-50.png';
import cluster100 from '../../assets/markers/cluster-100.png';
import cluster1000 from '../../assets/markers/cluster-1000.png';
import network from '../../assets/markers/network.png';
import selected from '../../assets/markers/selected.png';
import stopBlue from '../../assets/markers/stop-blue.png';
import stopOrange from '../../assets/markers/stop-orange.png';
import stopPassed from '../../assets/markers/stop-passed.png';
import stopPink from '../../assets/markers/stop-pink.png';
import stopPurple from '../../assets/markers/stop-purple.png';
import stopSlate from '../../assets/markers/stop-slate.png';
import stopTeal from '../../assets/markers/stop-teal.png';
import terminusBlue from '../../assets/markers/terminus-blue.png';
import terminusOrange from '../../assets/markers/terminus-orange.png';
import terminusPassed from '../../assets/markers/terminus-passed.png';
import terminusPink from '../../assets/markers/terminus-pink.png';
import terminusPurple from '../../assets/markers/terminus-purple.png';
import terminusSlate from '../../assets/markers/terminus-slate.png';
import terminusTeal from '../../assets/markers/terminus-teal.png';
import unserved from '../../assets/markers/unserved.png';

// `npm run generate:images` draws these files. Phone maps share one bitmap per image, but snapshot each view.

export const PIN_IMAGES = { network, selected, unserved };

export const ROUTE_STOP_IMAGES = {
  blue: { stop: stopBlue, terminus: terminusBlue },
  orange: { stop: stopOrange, terminus: terminusOrange },
  passed: { stop: stopPassed, terminus: terminusPassed },
  pink: { stop: stopPink, terminus: terminusPink },
  purple: { stop: stopPurple, terminus: terminusPurple },
  slate: { stop: stopSlate, terminus: terminusSlate },
  teal: { stop: stopTeal, terminus: terminusTeal },
};

export const CLUSTER_IMAGES = {
  2: cluster2,
  3: cluster3,
  4: cluster4,
  5: cluster5,
  6: cluster6,
  7: cluster7,
  8: cluster8,
  9: cluster9,
  10: cluster10,
  20: cluster20,
  50: cluster50,
  100: cluster100,
  1000: cluster1000,
};
