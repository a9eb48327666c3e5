title:
  fr: Le cacao
  text: Koko
  status: draft
summary:
  fr: Plantez, soignez vos cacaoyers et vendez un cacao de qualité.
  text: Do kokotiwo, lé be na wo, eye nàdzra koko nyui.
  status: draft
module.cocoa-create:
  fr: Créer sa cacaoyère
  text: Kokogble gɔmedzedze
  status: draft
module.cocoa-tend:
  fr: Entretenir sa cacaoyère
  text: Beléle na kokogble
  status: draft
module.cocoa-protect:
  fr: Protéger ses arbres et sa famille
  text: Wò atiwo kple wò ƒomea takpɔkpɔ
  status: draft
module.cocoa-earn:
  fr: Récolter et bien vendre
  text: Koko gbegbe kple edzadzra nyuie
  status: draft
calendar.january:
  fr: Allez voir si vos fèves craquent dans la main avant de les mettre en sac.
  text: Yi nàkpɔe ɖa be wò kokokuwo le gbagbãm le asi me hã, hafi nàkɔ wo ɖe kotoku me.
  status: draft
calendar.february:
  fr: Allez voir s'il reste de vieilles cabosses noires à enlever avant les pluies.
  text: Yi nàkpɔe ɖa be kokotsetse yibɔ xoxo aɖewo gali nàɖe ɖa hafi tsi nadze dzadza hã.
  status: draft
calendar.march:
  fr: Allez voir quels arbres tailler au retour des pluies.
  text: Yi nàkpɔ ati siwo ŋu nàɖe ne tsi gadze dzadza.
  status: draft
calendar.april:
  fr: Allez voir où il manque des bananiers et des arbres d'ombrage.
  text: Yi nàkpɔ afi siwo akɔɖutiwo kple ati siwo doa vɔvɔli mele o.
  status: draft
calendar.may:
  fr: Allez voir si la terre est assez mouillée pour planter vos cacaoyers.
  text: Yi nàkpɔe ɖa be anyigba ƒo tsi wòsɔ be nàdo wò kokotiwo hã.
  status: draft
calendar.june:
  fr: Allez voir chaque semaine si des cabosses portent une tache brune.
  text: Yi nàkpɔe ɖa kɔsiɖa sia kɔsiɖa be teƒe kɔdzẽ le kokotsetse aɖewo ŋu hã.
  status: draft
calendar.july:
  fr: Allez voir si l'herbe gagne autour de vos cacaoyers.
  text: Yi nàkpɔe ɖa be gbe le totom ƒo xlã wò kokotiwo hã.
  status: draft
calendar.august:
  fr: Allez voir tôt le matin si des mirides piquent vos cabosses.
  text: Yi nàkpɔe ɖa ŋdi kanya be miride-wo le wò kokotsetsewo tem hã.
  status: draft
calendar.september:
  fr: Allez voir si les premières cabosses de la grande récolte sont mûres.
  text: Yi nàkpɔe ɖa be nuŋeŋe gã la ƒe kokotsetse gbãtɔwo ɖi hã.
  status: draft
calendar.october:
  fr: Allez voir si votre tas de fèves est bien couvert et bien chaud.
  text: Yi nàkpɔe ɖa be wotsyɔ nu wò kokoku ƒe kɔa dzi nyuie eye wòxɔ dzo nyuie hã.
  status: draft
calendar.november:
  fr: Allez voir si l'ombre, l'eau et les sachets sont prêts pour semer.
  text: Yi nàkpɔe ɖa be vɔvɔli, tsi kple kotokuviawo sɔ gbe be nàƒã nu hã.
  status: draft
calendar.december:
  fr: Allez voir vos sacs, et demandez le prix du moment avant de vendre.
  text: Yi nàkpɔ wò kotokuwo ɖa, eye nàbia asi si li fifia hafi adzra.
  status: draft
