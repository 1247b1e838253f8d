import type {BadgeCode} from '@hitoase/contract/badges';
import {tiles} from '@hitoase/contract/colours';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Diamonds from 'iconsax-react-nativejs/dist/esm/Diamonds';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Like1 from 'iconsax-react-nativejs/dist/esm/Like1';
import MagicStar from 'iconsax-react-nativejs/dist/esm/MagicStar';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import People from 'iconsax-react-nativejs/dist/esm/People';
import ProfileAdd from 'iconsax-react-nativejs/dist/esm/ProfileAdd';
import Shapes from 'iconsax-react-nativejs/dist/esm/Shapes';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import TicketStar from 'iconsax-react-nativejs/dist/esm/TicketStar';
import type {Glyph} from '../Icon';

export const badgeLooks: Record<BadgeCode, [drawing: Glyph, tile: string]> = {
  pioneer: [Flag, tiles.violet],
  inviter: [ProfileAdd, tiles.lime],
  connector: [Share, tiles.mint],
  ambassador: [Global, tiles.sky],
  debut: [Flash, tiles.yellow],
  regular: [Medal, tiles.orange],
  veteran: [MedalStar, tiles.lilac],
  'all-rounder': [Shapes, tiles.pink],
  traveller: [Map1, tiles.mint],
  'streak-3': [Sun1, tiles.orange],
  'streak-7': [Calendar, tiles.yellow],
  'streak-30': [Diamonds, tiles.violet],
  founder: [People, tiles.sky],
  teammate: [Like1, tiles.lime],
  'first-host': [TicketStar, tiles.lilac],
  'star-host': [MagicStar, tiles.yellow],
  'full-house': [Home2, tiles.mint],
  challenger: [Hierarchy, tiles.orange],
  champion: [Cup, tiles.yellow],
  organiser: [ClipboardTick, tiles.violet],
  scout: [Heart, tiles.pink],
};
