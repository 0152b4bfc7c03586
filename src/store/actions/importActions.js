// Importing a spreadsheet, and undoing the last import.

export const createImportActions = () => ({});
