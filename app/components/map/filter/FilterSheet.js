import { useRef, useState } from 'react';
import { MIN_SIZES_IN, toggled } from '../../../../core/map/filter.js';
import { REPORT_TYPES, TYPE_NAMES } from '../../../../core/reportTypes.js';
import { formatSize } from '../../../../core/units.js';
import { useBrowsing } from '../../../context/BrowsingContext';
import { changeFilter } from '../../../context/useMapFilter';
import { useUnits } from '../../../context/useSettings';
import { Chip, Chips } from '../../shared/Chip';
import { Notice } from '../../shared/Notice';
import { Sheet } from '../../shared/Sheet';
import { Choice } from './Choice';
import { PeriodChoice } from './PeriodChoice';
import { StateChoice } from './StateChoice';

export function FilterSheet({ filter, onClose }) {
  const units = useUnits();
  const isLive = useBrowsing(({ activity, stormView }) => activity !== 'day' && !stormView);
  const [picking, setPicking] = useState(null);
  const scroller = useRef(null);

  function pick(mode) {
    setPicking(mode);
    // The list of states is taller than the sheet, and the rest would be left scrolled past.
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Sheet title="Filter" half scrollRef={scroller} onClose={onClose}>
      {!isLive && <Notice>The filter applies once you close this day.</Notice>}
      <StateChoice isLive={isLive} states={filter.states} picking={picking} onPicking={pick} />
      <PeriodChoice filter={filter} />
      <Choice title="Reports">
        <Chips label="Reports" role="group">
          {REPORT_TYPES.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              title={TYPE_NAMES[type]}
              selected={filter.types.includes(type)}
              onPress={() => changeFilter({ types: toggled(filter.types, type) })}
            />
          ))}
        </Chips>
      </Choice>
      {filter.types.includes('hail') && (
        <Choice title="Minimum hail size">
          <Chips label="Minimum hail size">
            {MIN_SIZES_IN.map((inches) => (
              <Chip
                key={inches}
                title={inches === 0 ? 'Any' : formatSize(inches, units)}
                selected={filter.minSizeIn === inches}
                onPress={() => changeFilter({ minSizeIn: inches })}
              />
            ))}
          </Chips>
        </Choice>
      )}
    </Sheet>
  );
}
