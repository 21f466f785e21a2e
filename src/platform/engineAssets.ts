/** The Metro asset IDs of the files that scripts/buildEngine.ts generates. */
import page from '../../assets/generated/engine.html';
import arabic from '../../assets/generated/fallback_arabic.ttf';
import emoji from '../../assets/generated/fallback_emoji.ttf';
import hebrew from '../../assets/generated/fallback_hebrew.ttf';
import jp from '../../assets/generated/fallback_jp.otf';
import kr from '../../assets/generated/fallback_kr.otf';
import latin from '../../assets/generated/fallback_latin.ttf';
import sc from '../../assets/generated/fallback_sc.otf';
import tc from '../../assets/generated/fallback_tc.otf';

export const ENGINE_PAGE_ASSET_ID = page;
export const FONT_ASSET_IDS = { arabic, emoji, hebrew, jp, kr, latin, sc, tc };
