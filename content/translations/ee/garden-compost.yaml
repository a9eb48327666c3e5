title:
  fr: Nourrir la terre avec le compost
  text: Nuɖuɖu nana anyigba kple compost
  status: draft
s1:
  fr: Chaque récolte prend de la nourriture à la terre.
  text: Nuŋeŋe ɖe sia ɖe ɖea nuɖuɖu le anyigba me.
  status: draft
s2:
  fr: La terre devient pâle et dure.
  text: Anyigbaa ƒe amadede kluna, eye wòsẽna.
  status: draft
s3:
  fr: Vos légumes restent petits.
  text: Wò amagbewo tsia sue.
  status: draft
s4:
  fr: Un sac d'engrais coûte par exemple 18 000 francs.
  text: Le kpɔɖeŋu me, aɖu kotoku ɖeka xɔa franc 18 000.
  status: draft
s5:
  fr: Dans une terre pauvre, l'eau emporte une partie de cet engrais.
  text: Le anyigba si me nuɖuɖu mele o me la, tsi kplɔa aɖu sia ƒe akpa aɖe dzonae.
  status: draft
s6:
  fr: Le compost aide la terre à garder l'eau et l'engrais.
  text: Compost kpena ɖe anyigba ŋu wòléa tsi kple aɖu ɖe eme.
  status: draft
s7:
  fr: Le compost, ce sont des herbes et du fumier bien pourris.
  text: Compost enye gbe kple lãwo ƒe mi siwo ƒaƒã nyuie.
  status: draft
s34:
  fr: Pour le faire, empilez des couches de paille, d'herbes vertes et de fumier.
  text: Be nàwɔe la, ɖo gbe ƒuƒu, gbe mumu kple lãwo ƒe mi ɖe wo nɔewo dzi.
  status: draft
s8:
  fr: Mouillez chaque couche, et montez le tas jusqu'à vos épaules.
  text: De tsi ɖoɖo ɖe sia ɖe, eye nàna kɔa nakɔ aɖo wò abɔta.
  status: draft
s35:
  fr: N'y mettez pas d'ordures de la ville non triées.
  text: Mègatsɔ dua me gbeɖuɖɔ siwo me wometia o la ade eme o.
  status: draft
s9:
  fr: Retournez le tas toutes les deux semaines.
  text: Trɔ kɔa kɔsiɖa eve ɖe sia ɖe.
  status: draft
s10:
  fr: Attendez au moins trois mois.
  text: Lala ɣleti etɔ̃ teti.
  status: draft
s11:
  fr: Le compost mûr est noir, froid, et il sent la terre.
  text: Compost si sɔ gbe la nyɔna, efana, eye wòʋẽna abe anyigba ene.
  status: draft
s12:
  fr: Faites des planches larges d'un mètre, soit un grand pas.
  text: Wɔ kpo siwo keke mita ɖeka, si nye afɔɖeɖe gã ɖeka.
  status: draft
s36:
  fr: Retournez leur terre sur 20 à 30 cm, au moins une main ouverte de profondeur.
  text: Trɔ woƒe anyi wòade to cm 20 va ɖo 30, asi keke ɖeka teti.
  status: draft
s13:
  fr: Marchez seulement dans les allées, larges de 50 cm, un demi-pas.
  text: Zɔ mɔ siwo le kpoawo dome la ko dzi; wokeke cm 50, si nye afɔɖeɖe afã.
  status: draft
s14:
  fr: En saison des pluies, montez les planches de 20 cm, soit une main ouverte.
  text: Le tsidzaŋɔli la, na kpoawo nakɔ cm 20, si nye asi keke ɖeka.
  status: draft
s15:
  fr: Sur le sable sec, faites des planches plates ou un peu creuses.
  text: Le ƒutake ƒuƒu dzi la, wɔ kpo siwo le gbadzaa alo esiwo me goglo vie.
  status: draft
s16:
  fr: Prenez une planche de 10 m², longue de dix grands pas.
  text: Tsɔ kpo si nye m² 10, si didi afɔɖeɖe gã ewo.
  status: draft
s17:
  fr: Apportez-lui 10 à 20 kg de compost mûr, soit un ou deux grands seaux.
  text: Kɔ compost si sɔ gbe kg 10 va ɖo 20 ɖe edzi, si nye tɔkpɔ gã ɖeka alo eve.
  status: draft
s18:
  fr: Mélangez le compost à la terre avant de planter.
  text: Tsaka compost la kple anyia hafi nàdo nu.
  status: draft
s19:
  fr: La tomate reçoit aussi de l'engrais complet, le NPK, en trois fois.
  text: Wodea aɖu blibo si nye NPK hã na timati, zi etɔ̃.
  status: draft
s20:
  fr: Quinze jours après la plantation, donnez 150 g pour toute la planche, environ trois poignées.
  text: Ŋkeke wuiatɔ̃ le edodo megbe la, de g 150 na kpo bliboa, abe asiʋlo etɔ̃ ene.
  status: draft
s21:
  fr: Un mois plus tard, donnez 100 g pour la planche, environ deux poignées.
  text: Ɣleti ɖeka megbe la, de g 100 na kpoa, abe asiʋlo eve ene.
  status: draft
s37:
  fr: Vingt jours après, donnez encore deux poignées.
  text: Ŋkeke blaeve megbe la, gade asiʋlo eve.
  status: draft
s22:
  fr: Enterrez l'engrais à une largeur de main de la tige, puis arrosez.
  text: Ɖi aɖua ɖe tome asiƒome ɖeka tso atia gbɔ, eye nàde tsii.
  status: draft
s23:
  fr: "L'urée est l'engrais blanc : en trop, elle donne des feuilles sans fruits."
  text: "Urée enye aɖu ɣi la: ne esɔ gbɔ akpa la, enaa aŋgbawo, ke menaa tsetse o."
  status: draft
s38:
  fr: Pour les autres légumes, demandez la dose au conseiller agricole.
  text: Le amagbe bubuawo gome la, bia agbɔsɔsɔa agbledede ŋuti aɖaŋuɖola.
  status: draft
s39:
  fr: Arrêtez l'engrais de l'oignon dès qu'il commence à grossir.
  text: Ne sabala dze lolo gɔme ko la, dzudzɔ aɖu dede nɛ.
  status: draft
s24:
  fr: L'erreur courante, c'est de mettre du fumier frais sur les légumes.
  text: Vodada si bɔ enye be woakɔ lãwo ƒe mi mumu ɖe amagbewo dzi.
  status: draft
s25:
  fr: Il brûle les plants et apporte des microbes.
  text: Efiãa ativiawo, eye wòhea dɔlékuiwo vanɛ.
  status: draft
s26:
  fr: Mettez d'abord au compost le fumier et les fientes, les crottes de volaille.
  text: Tsɔ lãwo ƒe mi kple koklomi wɔ compost gbã.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Laissez mûrir le compost au moins trois mois.
  text: Gblẽ compost la ɖi ɣleti etɔ̃ teti be wòasɔ gbe.
  status: draft
s29:
  fr: Mélangez-le à la terre avant de planter.
  text: Tsakae kple anyia hafi nàdo nu.
  status: draft
s30:
  fr: Enterrez l'engrais à une main de la tige.
  text: Ɖi aɖua ɖe tome asiƒome ɖeka tso atia gbɔ.
  status: draft
s31:
  fr: Cette semaine, faites une planche de dix grands pas sur un.
  text: Le kɔsiɖa sia me la, wɔ kpo si didi afɔɖeɖe gã ewo eye wòkeke ɖeka.
  status: draft
s32:
  fr: Pesez un seau de compost.
  text: Da compost tɔkpɔ ɖeka le nudanu dzi.
  status: draft
s33:
  fr: Comptez combien de seaux il faut pour cette planche.
  text: Xlẽ tɔkpɔ nenie kpo sia hiã.
  status: draft
q1.prompt:
  fr: Votre tas de compost a un mois. Il est chaud. Que faites-vous ?
  text: Wò compost ƒe kɔa xɔ ɣleti ɖeka. Exɔ dzo. Nu ka nàwɔ?
  status: draft
q1.a:
  fr: Je le retourne et je le laisse mûrir.
  text: Matrɔe, eye magblẽe ɖi wòasɔ gbe.
  status: draft
q1.b:
  fr: Je le mets sur mes planches.
  text: Makɔe ɖe nye kpowo dzi.
  status: draft
q1.c:
  fr: Je le mets dans la pépinière.
  text: Makɔe ɖe pépinière la me.
  status: draft
q1.explanation:
  fr: Un tas encore chaud brûlerait vos plants. Il doit mûrir au moins trois mois.
  text: Kɔ si gale dzo la afiã wò ativiwo. Ele be wòanɔ anyi ɣleti etɔ̃ teti.
  status: draft
q2.prompt:
  fr: La saison des pluies arrive. Comment faites-vous vos planches ?
  text: Tsidzaŋɔli gbɔna. Aleke nàwɔ wò kpowo?
  status: draft
q2.a:
  fr: Creusées, pour garder l'eau.
  text: Woagoglo, be woalé tsi.
  status: draft
q2.b:
  fr: Hautes, bien surélevées.
  text: Woakɔ ɖe dzi nyuie.
  status: draft
q2.c:
  fr: Plates, au niveau des allées.
  text: Woanɔ gbadzaa, asɔ kple mɔawo.
  status: draft
q2.explanation:
  fr: Sur une planche haute, l'eau s'en va et les racines respirent.
  text: Le kpo kɔkɔ dzi la, tsi sina dzona, eye keawo kpɔa ya.
  status: draft
q3.prompt:
  fr: Quand mettez-vous le compost mûr sur la planche ?
  text: Ɣekaɣi nàkɔ compost si sɔ gbe ɖe kpoa dzi?
  status: draft
q3.a:
  fr: À la floraison.
  text: Ne atiawo ƒo se.
  status: draft
q3.b:
  fr: Quand les feuilles jaunissent.
  text: Ne aŋgbawo wɔ aŋgbaɖiɖi.
  status: draft
q3.c:
  fr: Avant de planter.
  text: Hafi mado nu.
  status: draft
q3.explanation:
  fr: Mélangé à la terre, le compost nourrit les plants dès le premier jour.
  text: Ne wotsaka compost kple anyi la, enaa nuɖuɖu ativiawo tso ŋkeke gbãtɔ dzi.
  status: draft
q4.prompt:
  fr: Vous apportez l'engrais à vos tomates. Où le mettez-vous ?
  text: Èle aɖu dem na wò timatiwo. Afi ka nàdee ɖo?
  status: draft
q4.a:
  fr: Sous terre, à une main de la tige.
  text: Ɖe tome, asiƒome ɖeka tso atia gbɔ.
  status: draft
q4.b:
  fr: En petit tas, bien serré contre la tige.
  text: Maƒo kɔe ɖe atia ŋu pɛpɛpɛ.
  status: draft
q4.c:
  fr: À la volée, sur les feuilles.
  text: Mahlẽe ɖe aŋgbawo dzi.
  status: draft
q4.explanation:
  fr: L'engrais brûle la tige et les feuilles qu'il touche.
  text: Aɖu fiãa ati kple aŋgba siwo ŋu wòka.
  status: draft
q5.prompt:
  fr: Un voisin vous donne des fientes fraîches de poules. Où les mettez-vous ?
  text: Aƒelika aɖe na koklomi mumu wò. Afi ka nàkɔe ɖo?
  status: draft
q5.a:
  fr: Au pied des tomates.
  text: Ɖe timatiawo te.
  status: draft
q5.b:
  fr: Dans le tas de compost.
  text: Ɖe compost ƒe kɔa me.
  status: draft
q5.c:
  fr: Sur la planche de gboma.
  text: Ɖe gboma ƒe kpoa dzi.
  status: draft
q5.explanation:
  fr: Les fientes fraîches brûlent les plants et apportent des microbes.
  text: Koklomi mumu fiãa ativiwo, eye wòhea dɔlékuiwo vanɛ.
  status: draft
q6.prompt:
  fr: Vos tomates ont beaucoup de feuilles et peu de fruits. Quelle est la cause probable ?
  text: Aŋgba geɖe le wò timatiwo ŋu, gake tsetse ʋɛ aɖewo ko. Nu ka gbɔe wòanya tso?
  status: draft
q6.a:
  fr: Elles manquent encore d'urée.
  text: Urée mesu na wo haɖe o.
  status: draft
q6.b:
  fr: Le compost était trop mûr.
  text: Compost la ƒaƒã akpa.
  status: draft
q6.c:
  fr: Elles ont eu trop d'urée.
  text: Wokpɔ urée wòsɔ gbɔ akpa.
  status: draft
q6.explanation:
  fr: Trop d'urée fait pousser les feuilles à la place des fruits.
  text: Ne urée sɔ gbɔ akpa la, aŋgbawoe tona ɖe tsetsewo teƒe.
  status: draft
q7.prompt:
  fr: Comment reconnaissez-vous un compost mûr ?
  text: Aleke nàwɔ anya be compost sɔ gbe?
  status: draft
q7.a:
  fr: Il est noir, froid, et sent la terre.
  text: Enyɔ, efa, eye wòle ʋeʋẽm abe anyigba ene.
  status: draft
q7.b:
  fr: Il est chaud et il fume.
  text: Exɔ dzo, eye wòle dzudzɔ tum.
  status: draft
q7.c:
  fr: Il sent fort le fumier.
  text: Ele ʋeʋẽm sesĩe abe lãwo ƒe mi ene.
  status: draft
q7.explanation:
  fr: Un tas qui chauffe ou qui sent fort doit encore attendre.
  text: Ele be woagalala na kɔ si le dzo alo le ʋeʋẽm sesĩe.
  status: draft
alt.poor-and-fed:
  fr: Deux plants de tomate poussent sur un sol vu en coupe, l'un chétif dans une terre pâle et dure, l'autre chargé de fruits dans une terre noire pleine de racines.
  text: "Timati eve le anyigba si me woɖe fia dzi: ɖeka gbɔdzɔ le anyi sesẽ si klu me, evelia tse fũu le anyi yibɔ si me kewo yɔ la me."
  status: draft
alt.compost-heap:
  fr: Un tas de 1,5 m vu en coupe alterne paille, herbes vertes et fumier, et une flèche passant par trois lunes mène à deux mains pleines de compost noir.
  text: Kɔ si kɔ mita 1,5 me gbe ƒuƒu, gbe mumu kple lãwo ƒe mi le wo nɔewo dzi, eye aŋutrɔ to ɣleti etɔ̃ ŋu yi asi eve siwo me compost yibɔ yɔ la gbɔ.
  status: draft
alt.bed-shapes:
  fr: Deux planches de 1 m sont vues en coupe, l'une surélevée de 20 cm sous la pluie, l'autre creusée dans le sable sous le soleil.
  text: "Kpo eve siwo keke mita 1: ɖeka kɔ cm 20 le tsidzadza me, eye woku evelia ɖe ƒutake me le ŋdɔ me."
  status: draft
alt.compost-ration:
  fr: Une maraîchère debout dans l'allée verse du compost noir sur une planche de 10 m sur 1 m, près de deux seaux marqués 10 kg.
  text: Nyɔnu agbledela aɖe tsi tre ɖe mɔa me le compost yibɔ kɔm ɖe kpo si didi mita 10 hekeke mita 1 dzi, le tɔkpɔ eve siwo ŋu woŋlɔ kg 10 ɖo gbɔ.
  status: draft
alt.fertiliser-place:
  fr: Deux plants de tomate poussent sur un sol vu en coupe, l'un avec l'engrais enterré à une main de la tige et une coche, l'autre avec l'engrais contre la tige et une croix.
  text: "Timati eve le anyigba si me woɖe fia dzi: woɖi ɖeka ƒe aɖu asiƒome ɖeka tso atia gbɔ, kple dzesi nyui; evelia tɔ ka atia ŋu, kple atitsoga."
  status: draft
alt.fresh-manure:
  fr: Un plant aux feuilles brûlées, entouré de fientes fraîches près d'une poule, porte une croix, et un plant vert dans du compost noir porte une coche.
  text: Atitsoga le ativi si ƒe aŋgbawo fiã le koklomi mumu me le koklo aɖe gbɔ la ŋu, eye dzesi nyui le ativi mumu si le compost yibɔ me ŋu.
  status: draft
alt.washed-away:
  fr: Deux terres arrosées sont vues en coupe, l'une pâle où l'eau entraîne les grains d'engrais loin sous les racines, l'autre noire où ils restent près des racines.
  text: "Anyigba eve siwo wode tsii: le esi klu me la, tsi kplɔ aɖua yi keawo te ʋĩi; le yibɔa me la, aɖua tsi keawo gbɔ."
  status: draft
