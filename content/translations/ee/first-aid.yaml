title:
  fr: Premiers secours
  text: Kpekpeɖeŋu gbãtɔ
  status: draft
s1:
  fr: Éloignez vite la personne du pesticide, et mettez-la au grand air.
  text: Ɖe amea ɖa le agble atikea gbɔ kaba, eye nàkplɔe ayi afi si ya nyui le.
  status: draft
s2:
  fr: Couvrez vos mains avec des gants ou des sachets, et ne respirez pas le produit.
  text: Do asiwuiwo alo aŋe kotokuviwo ɖe wò asiwo, eye mègagbɔ atikea ɖe eme o.
  status: draft
s3:
  fr: Demandez à quelqu'un d'appeler les secours, au 118.
  text: Gblɔ na ame aɖe be wòayɔ kpeɖeŋunalawo le 118 dzi.
  status: draft
s4:
  fr: Si le produit a touché la peau, enlevez les habits salis.
  text: Ne atikea ka eƒe ŋutigbalẽ la, ɖe awu siwo ŋu wòkɔ ɖo la ɖa.
  status: draft
s5:
  fr: Lavez la peau à grande eau, avec du savon.
  text: Klɔ ŋutigbalẽa kple tsi geɖe kple adzalẽ.
  status: draft
s6:
  fr: S'il a touché les yeux, rincez-les tout de suite à l'eau propre, pendant 15 minutes.
  text: Ne ege ɖe ŋkuwo me la, klɔ wo enumake kple tsi dzadzɛ aɖabaƒoƒo 15 sɔŋ.
  status: draft
s7:
  fr: Allez ensuite au centre de santé, même si l'œil va mieux.
  text: Emegbe yi kɔdzi, ne ŋkua ka ɖe eme gɔ̃ hã.
  status: draft
s8:
  fr: Si la personne en a avalé, partez immédiatement au centre de santé.
  text: Ne amea no atikea la, kplɔe yi kɔdzi enumake.
  status: draft
s19:
  fr: Partez même si elle se sent bien.
  text: Kplɔe yi, ne eƒe lãme le nyuie gɔ̃ hã.
  status: draft
s9:
  fr: Ne la faites pas vomir.
  text: Mègana wòaɖe xe o.
  status: draft
s10:
  fr: Ne donnez ni lait, ni huile rouge, ni alcool.
  text: Mègana notsi, ami dzĩ alo aha aɖekee o.
  status: draft
s11:
  fr: Si la personne est évanouie, couchez-la sur le côté.
  text: Ne amea yi ɖi me la, tsɔe mlɔ axadzi.
  status: draft
s12:
  fr: Ne lui donnez rien à boire ni à manger.
  text: Mègana nanekee wòano alo aɖu o.
  status: draft
s13:
  fr: Appelez le 118 et surveillez sa respiration.
  text: Yɔ 118, eye nàlé ŋku ɖe eƒe gbɔgbɔ ŋu.
  status: draft
s14:
  fr: Le mal de tête, les vertiges et les sueurs sont des signes de danger.
  text: Taɖuame, motɔtrɔ kple fifia nye afɔku ƒe dzesiwo.
  status: draft
s20:
  fr: La bave, les vomissements, les tremblements et la respiration difficile aussi.
  text: Nenema ke ta si le tsyɔtsyɔm le nu me, xeɖeɖe, dzodzo nyanyanya kple gbɔgbɔ sesẽe hã.
  status: draft
s15:
  fr: Au premier signe, emmenez la personne au centre de santé.
  text: Ne èkpɔ dzesi gbãtɔ ko la, kplɔ amea yi kɔdzi.
  status: draft
s16:
  fr: Emportez l'étiquette du produit.
  text: Tsɔ atikea ƒe nuŋutigbalẽ ɖe asi.
  status: draft
s17:
  fr: Appelez les secours au 118.
  text: Yɔ kpeɖeŋunalawo le 118 dzi.
  status: draft
s18:
  fr: Si un véhicule est là, partez sans attendre les secours.
  text: Ne ʋu aɖe li la, dze mɔ, mègalala kpeɖeŋunalawo o.
  status: draft
alt.move-away:
  fr: Une femme en gants et en bottes soutient un homme et l'éloigne d'un pulvérisateur renversé et de son nuage.
  text: Nyɔnu aɖe si do asiwuiwo kple bottes la lé ŋutsu aɖe, eye wòle ekplɔm dzoe le pulvérisateur si mu kple eƒe dzudzɔ gbɔ.
  status: draft
alt.wash-skin:
  fr: Un homme torse nu se savonne le bras sous l'eau versée par une main gantée, sa chemise tachée jetée à terre.
  text: Ŋutsu aɖe si ɖe awu la le eƒe abɔ klɔm kple adzalẽ le tsi si ame si do asiwui le kɔkɔm la te, eye eƒe awu ƒoɖi le anyigba.
  status: draft
alt.rinse-eye:
  fr: Une tête penchée de côté reçoit un filet d'eau sur l'œil du bas, du nez vers l'oreille, près d'un cadran marqué 15 minutes.
  text: Ame aɖe trɔ ta ɖe axadzi, eye wole tsi kɔm ɖe ŋku si le anyime la dzi tso ŋɔti gbɔ yi to gbɔ, le gaƒoɖokui si fia aɖabaƒoƒo 15 la xa.
  status: draft
alt.swallowed:
  fr: Un doigt dans la bouche, un verre de lait, une bouteille d'huile rouge et une bouteille d'alcool sont chacun barrés d'une croix.
  text: Wota atitsoga ɖe asibidɛ si le nu me, notsi kplu, ami dzĩ atukpa kple aha atukpa dometɔ ɖe sia ɖe dzi.
  status: draft
alt.on-the-side:
  fr: Un homme aux yeux fermés est couché sur le côté, un genou plié, la main sous la joue et la bouche vers le sol.
  text: Ŋutsu aɖe si miã ŋku la mlɔ axadzi, eŋlɔ klo ɖeka, eƒe asi le alɔgo te, eye eƒe nu trɔ ɖe anyigba.
  status: draft
alt.health-centre:
  fr: Un homme en sueur, soutenu par une femme gantée qui tient l'étiquette, arrive au centre de santé, près d'un téléphone affichant 118.
  text: Ŋutsu aɖe si le fifia tem la va ɖo kɔdzi, nyɔnu si do asiwuiwo eye nuŋutigbalẽa le esi la lée, eye kaƒomɔ aɖe fia 118 le wo xa.
  status: draft
