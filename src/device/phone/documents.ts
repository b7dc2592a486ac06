import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import type {DocumentPicker} from '../documents';

// Chat and mail apps save a CSV file as plain text, or as an old Excel file.
const sheetTypes = [types.xlsx, types.csv, types.plainText, types.xls].flat();

export const documents: DocumentPicker = {
  async pickSheet() {
    try {
      const [{uri, name, size}] = await pick({type: sheetTypes});
      return {name: name ?? '', size, file: {uri, name: 'sheet', type: 'application/octet-stream'}};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return undefined;
      }
      throw error;
    }
  },
};
