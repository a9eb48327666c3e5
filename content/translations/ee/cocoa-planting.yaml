title:
  fr: Piqueter et planter
  text: Piquet tutu kple ati dodo
  status: draft
s1:
  fr: Plantés au hasard, les cacaoyers se gênent ici et laissent des vides là.
  text: Ne wodo kokotiwo ale sia ale ko la, woxaxana le afi aɖe, eye teƒe bubuwo tsia ƒuƒlu.
  status: draft
s2:
  fr: Trop serrés, ils filent en hauteur et leurs cabosses pourrissent.
  text: Ne woxaxa akpa la, wodidina yia dzi, eye woƒe tsetsewo ƒaƒãna.
  status: draft
s3:
  fr: Dans les vides, c'est l'herbe qui gagne.
  text: Gbe xɔa teƒe ƒuƒluawo.
  status: draft
s4:
  fr: En lignes, un hectare porte environ 1 320 cacaoyers.
  text: Ne wodo wo ɖe fli me la, hectare ɖeka xɔa kokoti abe 1 320 ene.
  status: draft
s5:
  fr: Un quart d'hectare en porte 330.
  text: Hectare ƒe kuata xɔa 330.
  status: draft
s6:
  fr: Une place vide sur dix, c'est près d'un sac perdu sur dix.
  text: Ne teƒe ɖeka le ƒuƒlu le ewo me la, kotoku ɖeka kloe bu le ewo me.
  status: draft
s7:
  fr: Piqueter, c'est marquer chaque place avec un piquet.
  text: Piquet tutu enye be nàtsɔ piquet ade dzesi teƒe ɖe sia ɖe.
  status: draft
s8:
  fr: "Coupez deux perches : une de trois mètres, une de deux mètres et demi."
  text: "Lã ati didi eve: ɖeka nanye mita etɔ̃, eye evelia nanye mita eve kple afã."
  status: draft
s9:
  fr: Tendez une corde en travers de la pente.
  text: He ka wòatso aga la me.
  status: draft
s10:
  fr: "Entre deux lignes, mesurez avec la grande perche : cela fait trois grands pas."
  text: "Tsɔ ati didia dzidze fli eve dome: enye afɔɖeɖe gã etɔ̃."
  status: draft
s11:
  fr: "Sur la ligne, mesurez avec la petite : cela fait deux grands pas et demi."
  text: "Le flia dzi la, tsɔ kpuia dzidze: enye afɔɖeɖe gã eve kple afã."
  status: draft
s12:
  fr: Sur un terrain nu, installez l'ombre d'abord.
  text: Le anyigba ƒuƒlu dzi la, do nu siwo ana vɔvɔli gbã.
  status: draft
s13:
  fr: Plantez des bananiers plantains entre les lignes, 6 à 12 mois avant le cacao.
  text: Do akɔɖuti (plantain) ɖe fliawo dome, ɣleti 6 va ɖo 12 do ŋgɔ na kokoa.
  status: draft
s14:
  fr: Comptez un bananier par cacaoyer.
  text: Do akɔɖuti ɖeka na kokoti ɖe sia ɖe.
  status: draft
s15:
  fr: Un ou deux mois avant de planter, creusez un trou à chaque piquet.
  text: Ɣleti ɖeka alo eve hafi nàdo wo la, ku do ɖe piquet ɖe sia ɖe teƒe.
  status: draft
s34:
  fr: Faites-le large et profond de 40 cm, comme du coude au bout des doigts.
  text: Na wòakeke eye wòagoglo cm 40, abe tso abɔkuglui va ɖo asibidɛwo nu ene.
  status: draft
s16:
  fr: Gardez à part la terre noire du dessus, et ajoutez-y du compost mûr.
  text: Da anyi yibɔ si le edzi la ɖe aga, eye nàtsɔ compost si sɔ gbe akpee.
  status: draft
s17:
  fr: Attendez mai ou juin pour planter, quand les pluies sont bien installées.
  text: Lala va se ɖe dame (mai) alo masa (juin) hafi nàdo wo, esime tsi le dzadzam nyuie.
  status: draft
s18:
  fr: La veille, arrosez bien les sachets.
  text: Le ŋkeke si do ŋgɔ dzi la, de tsi kotokuviawo nyuie.
  status: draft
s19:
  fr: Plantez tôt le matin, en portant chaque plant par son sachet.
  text: Do wo ŋdi kanya, eye nàlé ativi ɖe sia ɖe le eƒe kotokuvi ŋu.
  status: draft
s20:
  fr: Fendez le plastique et retirez-le sans casser la motte, la terre autour des racines.
  text: Dze aŋea, eye nàɖee ɖa, ke mègagbã anyi si ƒo xlã keawo o.
  status: draft
s21:
  fr: Posez le plant bien droit dans le trou.
  text: Tsɔ ativia ɖo doa me wòadzɔ tẽe.
  status: draft
s22:
  fr: Le collet, là où la tige devient racine, reste au niveau du sol.
  text: Ele be ativia ƒe kɔ, afi si atia zu ke le, nasɔ kple anyigba.
  status: draft
s23:
  fr: Mettez la terre noire autour des racines, puis tassez avec les mains.
  text: Kɔ anyi yibɔa ƒo xlã keawo, eye nàtsɔ asi atee ɖe to.
  status: draft
s35:
  fr: Autour du plant, formez une cuvette de 5 cm, trois doigts, pour garder la pluie.
  text: Wɔ ʋe sue si goglo cm 5, asibidɛ etɔ̃, ƒo xlã ativia be wòalé tsi si dza.
  status: draft
s36:
  fr: Sur une terre lourde et mouillée, ne faites pas de cuvette.
  text: Le anyigba kpekpe si ƒo tsi dzi la, mègawɔ ʋe sia o.
  status: draft
s24:
  fr: Pour aller vite, certains enterrent le plant avec son sachet.
  text: Ame aɖewo ɖia ativia kple eƒe kotokuvi be yewoawɔ kaba.
  status: draft
s25:
  fr: Les racines restent prisonnières, et le plant meurt de soif.
  text: Keawo tsia eme, eye tsikɔ wua ativia wòkuna.
  status: draft
s26:
  fr: Retirez toujours le plastique, et emportez-le hors du champ.
  text: Ɖe aŋea ɖa ɣesiaɣi, eye nàtsɔe ado goe le agblea me.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Plantez en lignes, à l'ombre des bananiers.
  text: Do wo ɖe fli me, le akɔɖutiwo ƒe vɔvɔli te.
  status: draft
s29:
  fr: Attendez que les pluies soient bien installées.
  text: Lala va se ɖe esime tsi le dzadzam nyuie.
  status: draft
s30:
  fr: Retirez le sachet et gardez le collet au niveau du sol.
  text: Ɖe kotokuvia ɖa, eye nàna ativia ƒe kɔ nasɔ kple anyigba.
  status: draft
s31:
  fr: Cette semaine, coupez vos deux perches.
  text: Le kɔsiɖa sia me la, lã wò ati didi eveawo.
  status: draft
s32:
  fr: Piquetez trois lignes de cinq places.
  text: Tu piquet ɖe fli etɔ̃ me, teƒe atɔ̃ le ɖe sia ɖe me.
  status: draft
s33:
  fr: Depuis le bout de chaque ligne, vérifiez que les piquets sont alignés.
  text: Tsi tre ɖe fli ɖe sia ɖe nu, eye nàkpɔ egbɔ be piquet-awo dzɔ.
  status: draft
q1.prompt:
  fr: Une première averse tombe en mars. Que faites-vous de vos plants ?
  text: Tsi gbãtɔ dza le tedoxe (mars) me. Nu ka nàwɔ wò ativiwo?
  status: draft
q1.a:
  fr: Je plante tout.
  text: Mado wo katã.
  status: draft
q1.b:
  fr: J'en plante la moitié.
  text: Mado woƒe afã.
  status: draft
q1.c:
  fr: J'attends les pluies régulières.
  text: Malala tsi nanɔ dzadzam edziedzi.
  status: draft
q1.explanation:
  fr: Après une seule averse, la terre sèche et les plants meurent. Attendez mai ou juin.
  text: Ne tsi dza zi ɖeka ko la, anyigba ƒuna, eye ativiawo kuna. Lala dame (mai) alo masa (juin).
  status: draft
q2.prompt:
  fr: Quel écart laisse-t-on entre deux lignes ?
  text: Teƒe agbɔsɔsɔ kae wogblẽna ɖe fli eve dome?
  status: draft
q2.a:
  fr: Trois grands pas.
  text: Afɔɖeɖe gã etɔ̃.
  status: draft
q2.b:
  fr: Un seul grand pas.
  text: Afɔɖeɖe gã ɖeka ko.
  status: draft
q2.c:
  fr: Six grands pas.
  text: Afɔɖeɖe gã ade.
  status: draft
q2.explanation:
  fr: Avec 3 m entre les lignes, chaque arbre a sa place.
  text: Ne mita 3 le fliawo dome la, ati ɖe sia ɖe kpɔa teƒe.
  status: draft
q3.prompt:
  fr: Votre terrain est en pente. Comment tracez-vous les lignes ?
  text: Wò anyigba le aga ŋu. Aleke nàte fliawo?
  status: draft
q3.a:
  fr: En travers de la pente.
  text: Woatso aga la me.
  status: draft
q3.b:
  fr: Dans le sens de la pente.
  text: Woaɖiɖi tso dzi va anyi.
  status: draft
q3.c:
  fr: Au hasard, à l'œil.
  text: Ale sia ale ko, kple ŋku.
  status: draft
q3.explanation:
  fr: En travers de la pente, les lignes freinent l'eau et retiennent la terre.
  text: Ne fliawo tso aga la me la, woɖea tsi ƒe du dzi kpɔtɔna, eye woléa anyia ɖe te.
  status: draft
q4.prompt:
  fr: Vous vérifiez trois plants. Lequel est à la bonne profondeur ?
  text: Èle ŋku lém ɖe ativi etɔ̃ ŋu. Kae de to wòsɔ?
  status: draft
q4.a:
  fr: Ce plant.
  text: Ativi sia.
  status: draft
q4.b:
  fr: Ce plant.
  text: Ativi sia.
  status: draft
q4.c:
  fr: Ce plant.
  text: Ativi sia.
  status: draft
q4.explanation:
  fr: Le collet, où la tige devient racine, reste au niveau du sol.
  text: Ele be ativia ƒe kɔ, afi si atia zu ke le, nasɔ kple anyigba.
  status: draft
q5.prompt:
  fr: Votre terrain est nu, en plein soleil. Que plantez-vous d'abord ?
  text: Wò anyigba le ƒuƒlu, le ŋdɔ me. Nu ka nàdo gbã?
  status: draft
q5.a:
  fr: Les cacaoyers.
  text: Kokotiawo.
  status: draft
q5.b:
  fr: Des bananiers plantains.
  text: Akɔɖutiwo (plantain).
  status: draft
q5.c:
  fr: Du manioc serré.
  text: Agbeli siwo xaxa.
  status: draft
q5.explanation:
  fr: Plantés 6 à 12 mois avant, les bananiers abriteront le cacao.
  text: Ne wodo akɔɖutiawo ɣleti 6 va ɖo 12 do ŋgɔ la, woado vɔvɔli na kokoa.
  status: draft
q6.prompt:
  fr: Vous mettez un plant en terre. Que faites-vous du sachet ?
  text: Èle ativi aɖe dom. Nu ka nàwɔ kotokuvia?
  status: draft
q6.a:
  fr: Je le laisse en place.
  text: Magblẽe ɖe eŋu.
  status: draft
q6.b:
  fr: Je perce seulement le fond.
  text: Maŋɔ egɔme ko.
  status: draft
q6.c:
  fr: Je le retire.
  text: Maɖee ɖa.
  status: draft
q6.explanation:
  fr: Le plastique emprisonne les racines. Emportez-le hors du champ.
  text: Aŋea xea mɔ na keawo. Tsɔe do goe le agblea me.
  status: draft
q7.prompt:
  fr: Vous rebouchez le trou. Que mettez-vous autour des racines ?
  text: Èle doa xem. Nu ka nàkɔ aƒo xlã keawo?
  status: draft
q7.a:
  fr: La terre du fond.
  text: Anyi si tso doa gɔme.
  status: draft
q7.b:
  fr: La terre noire.
  text: Anyi yibɔa.
  status: draft
q7.c:
  fr: Du fumier tout frais.
  text: Lãwo ƒe mi mumu.
  status: draft
q7.explanation:
  fr: La terre noire du dessus nourrit le mieux le jeune plant.
  text: Anyi yibɔ si le edzi lae naa nuɖuɖu ativia nyuie wu.
  status: draft
q8.prompt:
  fr: Vous portez un plant au champ. Comment le tenez-vous ?
  text: Èle ativi tsɔm yina agble. Afi ka nàlée le?
  status: draft
q8.a:
  fr: Par le sachet.
  text: Le kotokuvia ŋu.
  status: draft
q8.b:
  fr: Par la tige.
  text: Le atia ŋu.
  status: draft
q8.c:
  fr: Par les feuilles.
  text: Le aŋgbawo ŋu.
  status: draft
q8.explanation:
  fr: Ainsi, la motte reste entière autour des racines.
  text: Ale anyia nɔa blibo ƒoa xlã keawo.
  status: draft
q9.prompt:
  fr: Vous plantez demain. Que faites-vous aujourd'hui ?
  text: Àdo ativiawo etsɔ. Nu ka nàwɔ egbe?
  status: draft
q9.a:
  fr: Je laisse sécher les sachets.
  text: Mana kotokuviawo naƒu.
  status: draft
q9.b:
  fr: Je mets les racines à nu.
  text: Maɖe anyia le keawo ŋu.
  status: draft
q9.c:
  fr: J'arrose les sachets.
  text: Made tsi kotokuviawo.
  status: draft
q9.explanation:
  fr: Bien arrosé la veille, le plant reprend mieux.
  text: Ne wode tsi ativia nyuie le ŋkeke si do ŋgɔ dzi la, etsina nyuie wu.
  status: draft
q10.prompt:
  fr: Un voisin plante ses cacaoyers très serrés. Qu'obtiendra-t-il ?
  text: Aƒelika aɖe do eƒe kokotiwo woxaxa ŋutɔ. Nu ka wòakpɔ?
  status: draft
q10.a:
  fr: Beaucoup de cabosses pourries.
  text: Kokotsetse ƒaƒã geɖe.
  status: draft
q10.b:
  fr: Une plus grosse récolte.
  text: Nuŋeŋe si sɔ gbɔ wu.
  status: draft
q10.c:
  fr: Des arbres plus solides.
  text: Ati siwo sẽ wu.
  status: draft
q10.explanation:
  fr: Trop serrés, les arbres filent en hauteur et leurs cabosses pourrissent.
  text: Ne atiawo xaxa akpa la, wodidina yia dzi, eye woƒe tsetsewo ƒaƒãna.
  status: draft
alt.crowded:
  fr: Un champ vu de dessus, où des cacaoyers en désordre sont entassés d'un côté et laissent de grands vides de l'autre.
  text: "Agble si wokpɔ tso dzi: kokoti siwo mele ɖoɖo nu o la xaxa ɖe akpa ɖeka, eye teƒe gãwo le ƒuƒlu le akpa kemɛ."
  status: draft
alt.grid:
  fr: Trois lignes de cinq piquets vues de dessus, marquées 3 m entre les lignes et 2,5 m sur la ligne, avec des bananiers entre les lignes.
  text: "Fli etɔ̃ siwo me piquet atɔ̃ atɔ̃ le: mita 3 le fliawo dome kple mita 2,5 le flia dzi, eye akɔɖutiwo le fliawo dome."
  status: draft
alt.plantains:
  fr: Une planteuse marche entre deux lignes régulières de jeunes cacaoyers abrités par de grands bananiers plantains.
  text: Nyɔnu agbledela aɖe le zɔzɔm le kokoti fɛ̃wo ƒe fli eve dome, le akɔɖuti (plantain) gãwo ƒe vɔvɔli te.
  status: draft
alt.hole:
  fr: Un trou carré en coupe, marqué 40 cm en largeur et en profondeur, entre un tas de terre noire et un tas de terre rouge.
  text: Do dzogoe ene si keke hegoglo cm 40, le anyi yibɔ ƒe kɔ kple anyi dzĩ ƒe kɔ dome.
  status: draft
alt.steps:
  fr: Quatre gestes numérotés montrent des mains qui fendent le sachet, le retirent, posent la motte dans le trou et tassent la terre.
  text: "Nuwɔna ene siwo ŋu xexlẽmewo le: asiwo dze kotokuvia, woɖee ɖa, wotsɔ ativia kple eƒe anyi de doa me, eye wote anyia ɖe to."
  status: draft
alt.bag-left:
  fr: Deux plants en terre vus en coupe, l'un aux racines enroulées dans son sachet avec une croix, l'autre sans sachet aux racines libres avec une coche.
  text: "Ativi eve le anyigba si me woɖe fia: ɖeka ƒe kewo xatsa ɖe eƒe kotokuvi me, kple atitsoga; kotokuvi mele evelia ŋu o eye eƒe kewo vo, kple dzesi nyui."
  status: draft
alt.collar-level:
  fr: Un plant en terre vu en coupe, le haut de sa motte au niveau du sol.
  text: Ativi le anyigba si me woɖe fia, eye anyi si le eƒe kewo ŋu ƒe tame sɔ kple anyigba.
  status: draft
alt.collar-deep:
  fr: Un plant en terre vu en coupe, sa motte très basse et sa tige enterrée jusqu'aux feuilles.
  text: Ativi le anyigba si me woɖe fia; eƒe kewo de to ŋutɔ, eye woɖi eƒe ati va ɖo aŋgbawo gbɔ.
  status: draft
alt.collar-high:
  fr: Un plant en terre vu en coupe, la moitié de sa motte au-dessus du sol.
  text: Ativi le anyigba si me woɖe fia, eye anyi si le eƒe kewo ŋu ƒe afã do ɖe anyigba dzi.
  status: draft
alt.full-rows:
  fr: Dix cacaoyers en deux lignes complètes donnent dix sacs, au-dessus des mêmes lignes avec une place vide, qui donnent neuf sacs.
  text: Kokoti ewo le fli blibo eve me na kotoku ewo; le wo te la, fli mawo ke siwo me teƒe ɖeka le ƒuƒlu le na kotoku asieke.
  status: draft
