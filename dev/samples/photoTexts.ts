import type { Language } from "@twinleaf/core/languages";

/** One paragraph, to be printed with `pagePhoto`. */
export const PARAGRAPH_IN: Record<Language, string> = {
  en: "Every morning the children walk along the river to their school. In winter the water is high and the old bridge is closed, so they have to take the ferry. The teacher knows this and waits for them at the door.",
  de: "Jeden Morgen gehen die Kinder am Fluss entlang zur Schule. Im Winter steht das Wasser hoch und die alte Brücke ist gesperrt, deshalb müssen sie mit der Fähre fahren. Die Lehrerin weiß das und wartet an der Tür auf sie.",
  fr: "Chaque matin, les enfants longent la rivière pour aller en classe. En hiver, les eaux sont hautes et le vieux pont est fermé, alors ils doivent prendre le bac. La maîtresse le sait et les attend à la porte avec un thé.",
  es: "Cada mañana los niños caminan junto al río hasta la escuela. En invierno el agua sube y el puente viejo está cerrado, así que tienen que cruzar en barca. La maestra lo sabe y los espera en la puerta con las llaves.",
  pt: "Todas as manhãs as crianças vão para a escola ao longo do rio. No inverno a água sobe e a ponte velha não pode ser usada, então elas têm de atravessar em um barco. A professora sabe disso e espera por elas na porta.",
  id: "Setiap pagi anak-anak berjalan di tepi sungai untuk pergi ke sekolah. Pada musim hujan air naik dan jembatan yang tua itu ditutup, sehingga mereka harus menyeberang dengan perahu. Guru mereka tahu akan hal ini dan menunggu di pintu.",
  ru: "Каждое утро дети идут в школу вдоль реки. Зимой вода поднимается и старый мост закрывают, поэтому им приходится плыть на пароме. Учительница знает об этом и встречает их у двери.",
  ar: "يمشي الأطفال كل صباح على طول النهر إلى المدرسة. في الشتاء يرتفع الماء ويغلق الجسر القديم ولذلك يجب عليهم ركوب القارب. تعرف المعلمة ذلك وتنتظرهم عند الباب حتى يصل الجميع إلى الصف.",
  th: "ทุกเช้าเด็กนักเรียนจะเดินเลียบแม่น้ำไปโรงเรียน ในฤดูฝนระดับน้ำสูงขึ้น และสะพานเก่าถูกปิด พวกเขาจึงต้องนั่งเรือข้ามฟาก คุณครูรู้เรื่องนี้ดี และมายืนรอพวกเขาอยู่ที่หน้าประตู",
  ko: "아이들은 매일 아침 강을 따라 학교에 갑니다. 겨울에는 물이 불어나고 오래된 다리가 막혀서 배를 타고 건너야 합니다. 선생님은 이 사실을 알고 문 앞에서 아이들을 기다립니다.",
  ja: "子どもたちは毎朝、川に沿って学校まで歩いていきます。冬になると水かさが増えて古い橋が通れなくなるので、船に乗らなければなりません。先生はそのことを知っていて、門の前で待っています。",
  "zh-Hans":
    "孩子们每天早上沿着河边走路去学校。到了冬天，河水上涨，旧桥关闭，他们只好坐渡船过河。老师知道这件事，总是在门口等他们，还会给每个学生准备一杯热茶，让他们先暖和一会儿再开始读书。",
  "zh-Hant":
    "孩子們每天早上沿著河邊走路去學校。到了冬天，河水上漲，舊橋關閉，他們只好坐渡船過河。老師知道這件事，總是在門口等他們，還會給每個學生準備一杯熱茶，讓他們先暖和一會兒再開始讀書。",
};
