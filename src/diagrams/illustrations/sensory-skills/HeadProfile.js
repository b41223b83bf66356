import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Shaded } from '../../svg/Shaded';

const HEAD_PATH =
  'M150 16C132 28 124 46 123 66C123 74 126 78 124 84C119 96 108 110 103 119C100 125 106 130 116 131C119 134 117 140 114 145C113 148 118 151 122 152C117 154 115 157 116 160C118 164 123 165 123 170C122 178 119 186 126 193C134 201 152 199 168 200C178 202 182 216 178 240H260C251 215 249 192 257 170C266 150 286 128 286 88C286 38 248 7 200 6C180 6 163 9 150 16Z';
const BRAIN_PATH =
  'M146 66C138 46 156 22 196 19C240 16 273 46 273 86C273 106 260 118 242 116C226 114 220 100 204 94C188 88 184 76 170 73C160 71 150 74 146 66Z';
const BRAIN_FOLDS_PATH =
  'M156 50C158 38 170 35 177 41M182 29C192 27 198 32 198 39C208 34 218 37 221 43M220 28C230 30 235 36 235 42C246 41 254 49 255 58M192 77C198 75 203 78 205 82C216 77 227 81 230 89C240 82 254 86 259 95M226 102C233 108 243 108 249 104';
const AIRWAY_PATH =
  'M109 129C118 114 132 90 150 86C170 83 194 100 207 119C216 134 217 160 216 190L219 240H201C201 222 200 206 196 192L142 176C134 170 128 158 121 153C128 150 134 144 146 141C166 137 184 142 194 152C199 157 202 153 200 147C194 132 176 128 156 128C140 128 126 130 117 131Z';
const TONGUE_PATH =
  'M134 159C142 153 156 150 172 153C192 157 203 176 197 195C186 190 160 189 146 181C140 176 141 168 135 165C132 163 132 161 134 159Z';

/** A head that faces left, in section. The nostril is at (112, 131) and the lips at (120, 152). */
export const HeadProfile = memo(function HeadProfile() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Shaded d={HEAD_PATH} colors={['#e4b58d', '#c08558']} direction="diagonal" />
      <Shaded d={BRAIN_PATH} colors={['#fae3d2', '#eec3a8']} />
      <Path d={BRAIN_FOLDS_PATH} fill="none" stroke="#dba785" strokeWidth={1.8} />
      <Shaded d={AIRWAY_PATH} colors={['#86423a', '#5f2924']} />
      <Path
        d="M150 105C158 101 168 103 176 109M140 119C154 113 172 115 184 121"
        fill="none"
        stroke="#a85a4c"
        strokeWidth={4}
      />
      <Shaded d={TONGUE_PATH} colors={['#f0a098', '#cf6c66']} />
      <Path
        d="M126 143h6l-1 8h-4ZM127 157h4l2 8h-5Z"
        fill={MATERIALS.milk}
        stroke={MATERIALS.milk}
      />
      <Path d="M142 88C150 82 162 83 170 87" fill="none" stroke="#b9795a" strokeWidth={5} />
    </G>
  );
});
