import type { ServiceTable } from './service-table';

export const TELECOM_SERVICES: ServiceTable = {
  mobile: [
    ['verizon', 'Verizon', 'monthly', '#CD040B'],
    ['at-and-t', 'AT&T', 'monthly', '#009FDB'],
    ['t-mobile', 'T-Mobile', 'monthly', '#E20074'],
    ['mint-mobile', 'Mint Mobile', 'quarterly', '#68AF85'],
    ['vodafone', 'Vodafone', 'monthly', '#E60000'],
    ['o2', 'O2', 'monthly', '#0050FF'],
    ['ee', 'EE', 'monthly', '#007B85'],
    ['orange', 'Orange', 'monthly', '#FF7900'],
    ['telekom', 'Telekom', 'monthly', '#E20074'],
    ['movistar', 'Movistar', 'monthly', '#019DF4'],
    ['telstra', 'Telstra', 'monthly', '#0D54FF'],
    ['jio', 'Jio', 'monthly', '#0A2885'],
    ['airtel', 'Airtel', 'monthly', '#E40000'],
    ['mts', 'MTS', 'monthly', '#FF0032'],
  ],
  internet: [
    ['xfinity', 'Xfinity', 'monthly', '#6138F5'],
    ['spectrum', 'Spectrum', 'monthly', '#0073D1'],
    ['starlink', 'Starlink', 'monthly', '#000000'],
    ['bt', 'BT', 'monthly', '#6400AA'],
    ['virgin-media', 'Virgin Media', 'monthly', '#ED1A37'],
    ['1-and-1', '1&1', 'monthly', '#003D8F'],
    ['freebox', 'Freebox', 'monthly', '#CD1E25'],
    ['rogers', 'Rogers', 'monthly', '#DA291C'],
    ['rostelecom', 'Rostelecom', 'monthly', '#7700FF'],
  ],
};
