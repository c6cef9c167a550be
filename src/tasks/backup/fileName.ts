import {lightFormat} from 'date-fns/lightFormat';

export const datedFileName = (subject: string, extension: string) =>
  `offblocks-${subject}-${lightFormat(new Date(), 'yyyy-MM-dd')}.${extension}`;
