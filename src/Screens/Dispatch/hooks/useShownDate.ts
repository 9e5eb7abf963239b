import {useState} from 'react';
import {useCompany} from '../../../context/CompanyContext';

/** The date last asked for, by hand or by a link. A screen left on today moves on at midnight. */
export function useShownDate(link: {date: string} | undefined): [string, (date: string) => void] {
  const {today} = useCompany();
  const choice = (date?: string): {link: typeof link; otherDate?: string} => ({
    link,
    otherDate: date === today ? undefined : date,
  });
  const [chosen, setChosen] = useState(choice(link?.date));
  if (chosen.link !== link) setChosen(choice(link?.date));
  return [chosen.otherDate ?? today, date => setChosen(choice(date))];
}
