import { createContext } from 'react';

/** The id of the open chat. A tab that was not linked to does not get the path's parameters itself. */
export const ChatIdContext = createContext('');
