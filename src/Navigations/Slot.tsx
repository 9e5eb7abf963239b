import {use, type ReactNode} from 'react';
import {AreasContext, type SlotName} from './area';

const Slot = ({name}: {name: SlotName}): ReactNode =>
  use(AreasContext).map(({slots}, index) => {
    const Part = slots?.[name];
    return Part && <Part key={index} />;
  });

export default Slot;
