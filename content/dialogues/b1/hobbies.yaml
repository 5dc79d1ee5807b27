- id: d-5200
  level: B1
  topic: Hobbies
  title: Nobody finished the book
  voices: { Harriet: female, Dae: male, Lowell: male-2 }
  sentences:
    - id: s-5200-00
      speaker: Harriet
      english: Let's get started. What did everyone think of the ending?
      korean: 시작할까요. 다들 결말은 어떠셨어요?
    - id: s-5200-01
      speaker: Dae
      english: I thought it was very powerful, especially the last part.
      korean: 아주 강렬했어요. 특히 마지막 부분이요.
    - id: s-5200-02
      speaker: Lowell
      english: I agree, and it really made me think about life.
      korean: 저도요. 정말 인생에 대해 생각하게 되더라고요.
    - id: s-5200-03
      speaker: Harriet
      english: Neither of you has actually finished it, have you?
      korean: 두 분 다 사실은 끝까지 안 읽으셨죠?
      notes:
        - phrase: Neither of you
          meaning: 둘 다 ~ 않다
          explanation: 부정의 뜻이 이미 들어 있어서 동사에 not을 또 붙이지 않아요.
    - id: s-5200-04
      speaker: Dae
      english: I got as far as page ninety, and then I gave up.
      korean: 90쪽까지 읽다가 포기했어요.
      notes:
        - phrase: got as far as
          meaning: ~까지는 갔다
          explanation: 끝내지는 못했지만 어디까지 진도를 나갔는지 말할 때 써요.
    - id: s-5200-05
      speaker: Lowell
      english: I couldn't tell the characters apart because their names are so similar.
      korean: 저는 이름이 너무 비슷해서 인물들을 구별할 수가 없었어요.
      notes:
        - phrase: tell the characters apart
          meaning: 인물들을 구별하다
          explanation: tell이 apart와 만나면 '말하다'가 아니라 닮은 것을 가려낸다는 뜻이 돼요.
    - id: s-5200-06
      speaker: Harriet
      english: This has happened three months in a row now.
      korean: 이런 일이 벌써 석 달째예요.
    - id: s-5200-07
      speaker: Harriet
      english: I'm starting to wonder if you only come for the snacks.
      korean: 간식 때문에만 오시는 건가 하는 생각이 슬슬 드네요.
    - id: s-5200-08
      speaker: Dae
      english: No offense, but the last three books were all over seven hundred pages.
      korean: 기분 나쁘게 듣진 마세요. 최근 세 권이 다 700쪽이 넘었어요.
      notes:
        - phrase: No offense
          meaning: 기분 나쁘게 듣지 마세요
          explanation: 비판을 꺼내기 전에 붙여요. 괜찮다는 대답은 None taken이에요.
    - id: s-5200-09
      speaker: Lowell
      english: By the time my kids are asleep, I can barely manage ten.
      korean: 애들이 잠들 때쯤이면 열 쪽도 겨우 읽어요.
    - id: s-5200-10
      speaker: Harriet
      english: Why didn't you say anything when I suggested them?
      korean: 제가 그 책들을 추천했을 때 왜 아무 말씀 안 하셨어요?
    - id: s-5200-11
      speaker: Dae
      english: You looked so excited that we didn't want to let you down.
      korean: 너무 신나 보이셔서 실망시키고 싶지 않았어요.
      notes:
        - phrase: let you down
          meaning: 실망시키다
          explanation: 기대를 저버린다는 뜻으로, disappoint보다 구어적이에요.
    - id: s-5200-12
      speaker: Harriet
      english: I'd rather discuss a short book that everyone has read.
      korean: 저는 짧아도 다 같이 읽은 책으로 토론하는 게 더 좋아요.
    - id: s-5200-13
      speaker: Lowell
      english: Then why don't we set a limit of three hundred pages?
      korean: 그럼 300쪽으로 제한을 두면 어때요?
    - id: s-5200-14
      speaker: Harriet
      english: That's fine with me, and you can choose the next one.
      korean: 전 좋아요. 다음 책은 로웰 씨가 고르세요.
    - id: s-5200-15
      speaker: Lowell
      english: I know a mystery that you won't be able to put down.
      korean: 한번 잡으면 못 놓을 추리 소설을 하나 알아요.
      notes:
        - phrase: put down
          meaning: (책을) 내려놓다
          explanation: can't와 함께 쓰면 너무 재미있어서 멈출 수 없다는 칭찬이 돼요.
    - id: s-5200-16
      speaker: Harriet
      english: Send us the title tonight, and we'll meet on the twentieth.
      korean: 오늘 밤에 제목 보내 주세요. 모임은 20일에 하죠.

- id: d-5201
  level: B1
  topic: Hobbies
  title: Stuck halfway up the wall
  voices: { Jonas: male, Kelsey: female }
  sentences:
    - id: s-5201-00
      speaker: Jonas
      english: I want to come down. My arms are about to give out.
      korean: 나 내려갈래. 팔에 힘이 다 빠지려고 해.
      notes:
        - phrase: give out
          meaning: 힘이 다하다
          explanation: 팔다리나 기계가 더는 못 버틸 때 써요. 마음으로 포기하는 give up과 달라요.
    - id: s-5201-01
      speaker: Kelsey
      english: You're only three moves away from the top of the wall.
      korean: 벽 꼭대기까지 세 동작밖에 안 남았어.
    - id: s-5201-02
      speaker: Jonas
      english: Did I ever mention that I'm afraid of heights?
      korean: 나 고소 공포증 있다고 말한 적 있던가?
      notes:
        - phrase: afraid of heights
          meaning: 높은 곳을 무서워하는
          explanation: 어려운 병명 대신 흔히 이렇게 말해요. heights는 복수형이에요.
    - id: s-5201-03
      speaker: Kelsey
      english: I've got you, so sit back and let the rope hold you.
      korean: 내가 잡고 있으니까 뒤로 앉아서 줄에 몸을 맡겨.
      notes:
        - phrase: I've got you
          meaning: 내가 잡고 있어
          explanation: 실제로 붙잡아 줄 때도, 내가 있으니 안심하라고 할 때도 써요.
    - id: s-5201-04
      speaker: Jonas
      english: Okay, that's better, but I still can't reach the yellow one.
      korean: 응, 좀 낫다. 근데 노란 거엔 여전히 손이 안 닿아.
    - id: s-5201-05
      speaker: Kelsey
      english: That's because you're pulling with your arms instead of pushing with your legs.
      korean: 다리로 밀지 않고 팔로 당기고 있어서 그래.
    - id: s-5201-06
      speaker: Kelsey
      english: There's a place for your foot right beside your left knee.
      korean: 왼쪽 무릎 바로 옆에 발 디딜 데가 있어.
    - id: s-5201-07
      speaker: Jonas
      english: I see it now, so I'll give it one more shot.
      korean: 이제 보인다. 한 번만 더 해 볼게.
    - id: s-5201-08
      speaker: Kelsey
      english: Whenever you're ready. I'll keep the rope tight.
      korean: 준비되면 가. 줄은 팽팽하게 잡고 있을게.

- id: d-5202
  level: B1
  topic: Hobbies
  title: Looking after a jar of dough
  voices: { Bernard: male, Lacey: female }
  sentences:
    - id: s-5202-00
      speaker: Bernard
      english: Would you mind feeding my sourdough starter while I'm away?
      korean: 나 없는 동안 내 천연 발효종에 밥 좀 줄 수 있어?
      notes:
        - phrase: sourdough starter
          meaning: 천연 발효종
          explanation: 밀가루와 물로 키우는 효모 반죽이에요. 살아 있어서 feed라는 동사를 써요.
    - id: s-5202-01
      speaker: Lacey
      english: You want me to babysit a jar of flour and water?
      korean: 밀가루랑 물이 든 병을 나더러 돌보라고?
    - id: s-5202-02
      speaker: Bernard
      english: I've kept it alive for six years, and all my bread depends on it.
      korean: 6년째 키워 온 거야. 내 빵은 전부 여기에 달렸어.
    - id: s-5202-03
      speaker: Lacey
      english: That's a lot of pressure. What exactly do I have to do?
      korean: 부담되네. 정확히 뭘 해야 하는데?
    - id: s-5202-04
      speaker: Bernard
      english: Throw half of it away each morning, and then add fresh flour and water.
      korean: 아침마다 절반을 버리고 새 밀가루랑 물을 넣어.
    - id: s-5202-05
      speaker: Lacey
      english: How can I tell if something has gone wrong?
      korean: 뭐가 잘못됐는지는 어떻게 알아?
      notes:
        - phrase: How can I tell
          meaning: 어떻게 알 수 있어?
          explanation: 겉으로 드러난 낌새를 보고 알아차릴 때는 tell을 써요.
    - id: s-5202-06
      speaker: Bernard
      english: It's supposed to smell sour, but call me if it turns pink.
      korean: 시큼한 냄새는 원래 나는 건데, 분홍색이 되면 전화해.
      notes:
        - phrase: supposed to
          meaning: 원래 ~하게 되어 있는
          explanation: 이상해 보여도 그게 정상이라고 알려 줄 때 유용해요.
    - id: s-5202-07
      speaker: Lacey
      english: All right, write that down and bring it over on Thursday.
      korean: 알았어, 그거 적어서 목요일에 가져와.

- id: d-5203
  level: B1
  topic: Hobbies
  title: All the gear and no paintings
  voices: { Marge: female, Desmond: male }
  sentences:
    - id: s-5203-00
      speaker: Marge
      english: Another package came for you, and this one's enormous.
      korean: 자기 택배 또 왔어. 이번 건 엄청 크네.
    - id: s-5203-01
      speaker: Desmond
      english: That must be the special lamp for my painting corner.
      korean: 그림 그리는 자리에 둘 전용 조명일 거야.
      notes:
        - phrase: That must be
          meaning: 분명 ~일 거야
          explanation: 이 must는 의무가 아니라 근거 있는 추측이에요.
    - id: s-5203-02
      speaker: Marge
      english: You've bought forty brushes, but I haven't seen a single painting.
      korean: 붓을 마흔 개나 샀는데 그림은 한 장도 못 봤어.
      notes:
        - phrase: a single
          meaning: 단 하나의
          explanation: 부정문에 넣으면 '하나도'를 힘주어 말할 수 있어요.
    - id: s-5203-03
      speaker: Desmond
      english: I just want to have everything ready before I begin.
      korean: 시작하기 전에 다 갖춰 놓고 싶어서 그래.
    - id: s-5203-04
      speaker: Marge
      english: Is it possible that you're scared of being bad at it?
      korean: 혹시 못 그릴까 봐 겁나는 거 아니야?
    - id: s-5203-05
      speaker: Desmond
      english: Maybe. The paper was so expensive that I don't want to ruin it.
      korean: 그럴지도. 종이가 너무 비싸서 망치기 싫어.
    - id: s-5203-06
      speaker: Marge
      english: Then paint something on this box, since we're throwing it out anyway.
      korean: 그럼 이 상자에 뭐라도 그려 봐. 어차피 버릴 거니까.
      notes:
        - phrase: anyway
          meaning: 어차피
          explanation: 문장 끝에서는 결과가 어느 쪽이든 같다는 뜻이에요.
    - id: s-5203-07
      speaker: Desmond
      english: That's not a bad idea. I'll start with that pear.
      korean: 나쁘지 않은 생각이네. 저 배부터 그려 볼게.

- id: d-5204
  level: B1
  topic: Hobbies
  title: Never again, until next year
  voices: { Yolanda: female, Pierce: male }
  sentences:
    - id: s-5204-00
      speaker: Yolanda
      english: Didn't you swear on Sunday that you'd never run another marathon?
      korean: 일요일에 다시는 마라톤 안 뛴다고 맹세하지 않았어?
    - id: s-5204-01
      speaker: Pierce
      english: I did, but the pain wore off, and I've already signed up.
      korean: 그랬지. 근데 통증이 가셔서 벌써 신청했어.
      notes:
        - phrase: wore off
          meaning: 차츰 사라졌다
          explanation: 통증, 약효, 설렘이 시간이 지나며 옅어질 때 써요.

- id: d-5205
  level: B1
  topic: Hobbies
  title: Next up at the open mic
  voices: { Host: male, Arin: female }
  sentences:
    - id: s-5205-00
      speaker: Host
      english: You're up next, so you might want to tune your guitar.
      korean: 다음 차례니까 기타 조율해 두시는 게 좋겠어요.
      notes:
        - phrase: You're up next
          meaning: 다음 차례예요
          explanation: 무대나 발표 순서가 돌아왔음을 알릴 때 써요.
    - id: s-5205-01
      speaker: Arin
      english: Is it too late to take my name off the list?
      korean: 명단에서 제 이름 빼기엔 너무 늦었나요?
    - id: s-5205-02
      speaker: Arin
      english: I've never played for anyone except my roommate.
      korean: 룸메이트 말고는 누구 앞에서도 연주해 본 적이 없거든요.
    - id: s-5205-03
      speaker: Host
      english: Everybody gets stage fright the first time they come here.
      korean: 여기 처음 오면 누구나 무대 공포증을 겪어요.
      notes:
        - phrase: stage fright
          meaning: 무대 공포증
          explanation: 공연뿐 아니라 발표 전의 떨림에도 쓰고, get이나 have와 어울려요.
    - id: s-5205-04
      speaker: Arin
      english: What should I do if my mind goes blank?
      korean: 머릿속이 하얘지면 어떻게 해야 해요?
      notes:
        - phrase: my mind goes blank
          meaning: 머릿속이 하얘지다
          explanation: 영어는 white가 아니라 텅 비었다는 blank로 표현해요.
    - id: s-5205-05
      speaker: Host
      english: Just keep playing, because nobody knows how your song is supposed to go.
      korean: 그냥 계속 치세요. 원래 어떤 곡인지 아무도 모르니까요.
    - id: s-5205-06
      speaker: Host
      english: Besides, most of the audience is waiting to perform, too.
      korean: 게다가 관객 대부분이 자기 공연 차례를 기다리는 사람들이에요.
    - id: s-5205-07
      speaker: Arin
      english: Could I do just one song instead of two?
      korean: 두 곡 말고 한 곡만 해도 될까요?
    - id: s-5205-08
      speaker: Host
      english: Sure, and if you change your mind up there, just nod.
      korean: 그럼요. 올라가서 마음이 바뀌면 고개만 끄덕이세요.

- id: d-5206
  level: B1
  topic: Hobbies
  title: Back to the piano after thirty years
  voices: { Teacher: male, Miyoung: female }
  sentences:
    - id: s-5206-00
      speaker: Teacher
      english: You mentioned on the phone that you've had lessons before.
      korean: 전에 레슨을 받은 적이 있다고 전화로 말씀하셨죠.
    - id: s-5206-01
      speaker: Miyoung
      english: Yes, for six years, but I quit when I was thirteen.
      korean: 네, 6년 배웠는데 열세 살 때 그만뒀어요.
    - id: s-5206-02
      speaker: Miyoung
      english: My mother made me go, and I hated every minute of it.
      korean: 엄마가 억지로 보내셔서 매 순간이 싫었어요.
      notes:
        - phrase: every minute of it
          meaning: 처음부터 끝까지 내내
          explanation: hate나 love 뒤에 붙여 한순간도 예외가 없었음을 강조해요.
    - id: s-5206-03
      speaker: Teacher
      english: So what brings you back after all these years?
      korean: 그런데 이렇게 오랜만에 어떻게 다시 오시게 됐어요?
      notes:
        - phrase: what brings you back
          meaning: 어떻게 다시 오게 됐나요
          explanation: 온 이유를 부드럽게 묻는 말이에요. 처음 온 사람에게는 back 대신 here를 써요.
    - id: s-5206-04
      speaker: Miyoung
      english: I heard someone playing in a train station, and I almost cried.
      korean: 기차역에서 누가 치는 걸 듣고 울 뻔했거든요.
    - id: s-5206-05
      speaker: Teacher
      english: Why don't you play me anything that you still remember?
      korean: 아직 기억나는 걸 아무거나 쳐 보시겠어요?
    - id: s-5206-06
      speaker: Miyoung
      english: I'll try, but I should warn you that I'm really rusty.
      korean: 해 볼게요. 근데 미리 말씀드리는데 손이 많이 굳었어요.
      notes:
        - phrase: rusty
          meaning: 실력이 녹슨
          explanation: 오래 안 쓴 기술이나 외국어에 써요. My English is rusty처럼 말해요.
    - id: s-5206-07
      speaker: Teacher
      english: You just played that whole page without looking at the music.
      korean: 방금 악보도 안 보고 한 페이지를 다 치셨어요.
    - id: s-5206-08
      speaker: Miyoung
      english: That's so strange. My fingers remember more than I do.
      korean: 정말 신기하네요. 저보다 손가락이 더 많이 기억해요.
    - id: s-5206-09
      speaker: Teacher
      english: But I noticed that you apologize every time you miss a note.
      korean: 그런데 음을 틀릴 때마다 사과를 하시더라고요.
      notes:
        - phrase: miss a note
          meaning: 음을 틀리다
          explanation: 음악에서 note는 메모가 아니라 음 하나를 가리켜요.
    - id: s-5206-10
      speaker: Miyoung
      english: My old teacher used to tap my hand with a pencil.
      spoken: My old teacher yoost to tap my hand with a pencil.
      korean: 옛날 선생님이 연필로 제 손을 톡톡 때리곤 하셨거든요.
    - id: s-5206-11
      speaker: Teacher
      english: There won't be any pencils here, and there won't be any exams.
      korean: 여기엔 연필도 없고 시험도 없을 거예요.
    - id: s-5206-12
      speaker: Teacher
      english: Is there a piece you've always wanted to learn?
      korean: 늘 배워 보고 싶었던 곡이 있으세요?
      notes:
        - phrase: a piece
          meaning: 연주곡 한 곡
          explanation: 가사가 없는 클래식 곡은 보통 song이 아니라 piece라고 해요.
    - id: s-5206-13
      speaker: Miyoung
      english: The one from the station, but I don't know what it's called.
      korean: 역에서 들은 그 곡이요. 근데 제목을 몰라요.
    - id: s-5206-14
      speaker: Teacher
      english: If you can hum a little of it, I'll probably recognize it.
      korean: 조금 흥얼거려 주시면 아마 제가 알 거예요.
    - id: s-5206-15
      speaker: Miyoung
      english: I recorded it, actually. Do you think it's too hard for me?
      korean: 사실 녹음해 뒀어요. 저한테 너무 어려울까요?
    - id: s-5206-16
      speaker: Teacher
      english: If we take it slowly, you could be playing it by spring.
      korean: 천천히 해 나가면 봄쯤엔 치고 계실 수도 있어요.

- id: d-5207
  level: B1
  topic: Hobbies
  title: A mistake twenty rows back
  voices: { Sal: male, Odette: female }
  sentences:
    - id: s-5207-00
      speaker: Sal
      english: I just noticed a hole about twenty rows back in this sweater.
      korean: 이 스웨터 스무 단쯤 전에 구멍 난 걸 방금 봤어요.
    - id: s-5207-01
      speaker: Odette
      english: Let me see. It looks like you dropped a stitch.
      korean: 어디 봐요. 코를 하나 빠뜨린 것 같네요.
      notes:
        - phrase: dropped a stitch
          meaning: 코를 빠뜨렸다
          explanation: stitch는 뜨개질의 한 코나 바느질의 한 땀이에요.
    - id: s-5207-02
      speaker: Sal
      english: Please don't tell me I have to undo a whole week of work.
      korean: 설마 일주일 치를 다 풀어야 하는 건 아니죠?
      notes:
        - phrase: Please don't tell me
          meaning: 설마 ~는 아니죠
          explanation: 나쁜 답을 예감하면서 아니길 바랄 때 써요.
    - id: s-5207-03
      speaker: Odette
      english: If you leave it, the hole will only get bigger.
      korean: 그냥 두면 구멍이 더 커지기만 할 거예요.
    - id: s-5207-04
      speaker: Odette
      english: Luckily, we can pull it back up with a small hook.
      korean: 다행히 작은 코바늘로 다시 끌어올릴 수 있어요.
    - id: s-5207-05
      speaker: Sal
      english: You make it look so easy. Could you do the rest?
      korean: 정말 쉽게 하시네요. 나머지도 해 주실래요?
    - id: s-5207-06
      speaker: Odette
      english: No, because you'll never get the hang of it that way.
      korean: 안 돼요. 그러면 영영 요령을 못 익혀요.
      notes:
        - phrase: get the hang of
          meaning: ~의 요령을 익히다
          explanation: 직접 해 보면서 감을 잡는 기술에 써요.
    - id: s-5207-07
      speaker: Sal
      english: All right, but watch me while I do the first few.
      korean: 알겠어요. 그래도 처음 몇 개 할 동안은 봐 주세요.

- id: d-5208
  level: B1
  topic: Hobbies
  title: Too much zucchini
  voices: { Flora: female, Abel: male }
  sentences:
    - id: s-5208-00
      speaker: Flora
      english: Could I interest you in a few zucchini from my garden?
      korean: 우리 텃밭에서 딴 주키니 호박 좀 드릴까요?
      notes:
        - phrase: Could I interest you in
          meaning: ~ 좀 어떠세요?
          explanation: 판매원처럼 정중하게 권하는 말이라 장난스럽게도 써요.
    - id: s-5208-01
      speaker: Abel
      english: Thanks, but we still haven't finished the ones you gave us on Monday.
      korean: 고맙지만 월요일에 주신 것도 아직 다 못 먹었어요.
    - id: s-5208-02
      speaker: Flora
      english: I got carried away in the spring and planted twelve of them.
      korean: 봄에 신이 나서 열두 포기나 심었지 뭐예요.
      notes:
        - phrase: got carried away
          meaning: 신이 나서 지나쳤다
          explanation: 흥에 휩쓸려 적당한 선을 넘었을 때 써요.
    - id: s-5208-03
      speaker: Abel
      english: The food bank on Oak Street would be glad to take them.
      korean: 오크가에 있는 푸드 뱅크에서 반갑게 받아 줄 거예요.

- id: d-5209
  level: B1
  topic: Hobbies
  title: Ten minutes to escape
  voices: { Tricia: female, Bo: male, Elmer: male-2 }
  sentences:
    - id: s-5209-00
      speaker: Tricia
      english: We've got ten minutes left, and there are still two locks.
      korean: 10분 남았는데 자물쇠가 아직 두 개야.
    - id: s-5209-01
      speaker: Bo
      english: I really think it's time to ask for a hint.
      korean: 이제 진짜 힌트 달라고 할 때인 것 같아.
    - id: s-5209-02
      speaker: Elmer
      english: I've done thirty escape rooms, and I've never needed one.
      korean: 난 방 탈출을 서른 번 했는데 힌트가 필요했던 적이 없어.
    - id: s-5209-03
      speaker: Tricia
      english: And how many of those did you actually escape from?
      korean: 그중에 실제로 탈출한 건 몇 번인데?
    - id: s-5209-04
      speaker: Elmer
      english: Let's stay focused and go over what we've found so far.
      korean: 집중하고, 지금까지 찾은 걸 다시 짚어 보자.
      notes:
        - phrase: go over
          meaning: 다시 짚어 보다
          explanation: 빠진 게 없는지 차근차근 검토할 때 써요.
    - id: s-5209-05
      speaker: Bo
      english: We have a mirror, a blank postcard, and a broken clock.
      korean: 거울, 빈 엽서, 고장 난 시계가 있어.
    - id: s-5209-06
      speaker: Tricia
      english: The clock stopped at nine fifteen, so that could be the code.
      korean: 시계가 9시 15분에 멈췄으니까 그게 비밀번호일 수도 있어.
    - id: s-5209-07
      speaker: Elmer
      english: I've already tried that twice, and it didn't work.
      korean: 그건 벌써 두 번 해 봤는데 안 됐어.
    - id: s-5209-08
      speaker: Bo
      english: Hang on, what time does it show if you look in the mirror?
      korean: 잠깐, 거울로 보면 몇 시로 보여?
      notes:
        - phrase: Hang on
          meaning: 잠깐만
          explanation: 기다리라는 뜻 외에 갑자기 생각이 떠올랐을 때도 써요.
    - id: s-5209-09
      speaker: Tricia
      english: Two forty-five. Why didn't we think of that before?
      korean: 2시 45분. 왜 진작 그 생각을 못 했지?
    - id: s-5209-10
      speaker: Elmer
      english: It's open! Now all we need is a key for the door.
      korean: 열렸다! 이제 문 열쇠만 있으면 돼.
      notes:
        - phrase: all we need is
          meaning: ~만 있으면 된다
          explanation: 여기서 all은 '전부'보다 '그것뿐'이라는 느낌이에요.
    - id: s-5209-11
      speaker: Tricia
      english: There's nothing in here but a magnet on a string.
      korean: 여기엔 줄 달린 자석밖에 없는데.
    - id: s-5209-12
      speaker: Bo
      english: I saw something shiny at the bottom of that pipe earlier.
      korean: 아까 저 파이프 바닥에서 반짝이는 걸 봤어.
    - id: s-5209-13
      speaker: Elmer
      english: My hands are shaking too much, so one of you should do it.
      korean: 난 손이 너무 떨리니까 너희 중에 누가 해.
    - id: s-5209-14
      speaker: Tricia
      english: Hold the light steady. We're running out of time.
      korean: 불빛 흔들리지 않게 비춰. 시간이 다 돼 가.
      notes:
        - phrase: running out of
          meaning: ~이 다 떨어져 가는
          explanation: 시간, 돈, 배터리처럼 줄어드는 것에 두루 써요.
    - id: s-5209-15
      speaker: Bo
      english: You got it, and we still have a minute to spare!
      korean: 꺼냈다! 아직 1분이나 남았어!
      notes:
        - phrase: to spare
          meaning: 여유로 남은
          explanation: 시간이나 돈 뒤에 붙여 쓰고도 남았음을 나타내요.
    - id: s-5209-16
      speaker: Tricia
      english: You figured out the clock, so you get to open the door.
      korean: 시계는 네가 풀었으니까 문은 네가 열어.

- id: d-5210
  level: B1
  topic: Hobbies
  title: Our band needs a name
  voices: { Kirk: male, Selena: female, Moe: male-2 }
  sentences:
    - id: s-5210-00
      speaker: Selena
      english: The festival needs our band's name by five o'clock today.
      korean: 축제 측에서 오늘 다섯 시까지 우리 밴드 이름을 달래.
    - id: s-5210-01
      speaker: Kirk
      english: How have we played together for two years without coming up with one?
      korean: 어떻게 2년을 같이 연주하면서 이름 하나를 못 지었지?
      notes:
        - phrase: coming up with
          meaning: 생각해 내는
          explanation: 이름, 아이디어, 핑계를 떠올려 내놓을 때 써요.
    - id: s-5210-02
      speaker: Moe
      english: I still say we should call ourselves Midnight Thunder.
      korean: 난 여전히 미드나이트 선더로 해야 한다고 봐.
    - id: s-5210-03
      speaker: Selena
      english: We're three dentists, and we're all in bed by ten.
      korean: 우린 치과 의사 셋이고 다 열 시면 자잖아.
    - id: s-5210-04
      speaker: Kirk
      english: It should be something catchy that actually sounds like us.
      korean: 귀에 쏙 들어오면서 진짜 우리다운 이름이어야 해.
      notes:
        - phrase: catchy
          meaning: 귀에 쏙 들어오는
          explanation: 한 번 들으면 기억에 남는 이름이나 멜로디에 써요.
    - id: s-5210-05
      speaker: Moe
      english: What about Open Wide, since we say it all day?
      korean: 하루 종일 하는 말이니까 오픈 와이드는 어때?
      notes:
        - phrase: Open Wide
          meaning: 입을 크게 벌리세요
          explanation: 치과에서 듣는 '아 하세요'에 해당하는 말이에요.
    - id: s-5210-06
      speaker: Selena
      english: That's terrible, but it's already growing on me.
      korean: 진짜 별로인데 벌써 슬슬 마음에 든다.
      notes:
        - phrase: growing on me
          meaning: 점점 좋아지는
          explanation: 좋아지는 대상이 주어 자리에 와요.
    - id: s-5210-07
      speaker: Kirk
      english: Then send it in now, and let's get back to practicing.
      korean: 그럼 지금 보내고 다시 연습하자.

- id: d-5211
  level: B1
  topic: Hobbies
  title: Bees on the roof
  voices: { Neighbor: male, Constance: female }
  sentences:
    - id: s-5211-00
      speaker: Neighbor
      english: I've been wondering what those white boxes on the roof are for.
      korean: 옥상에 있는 저 하얀 상자들이 뭐 하는 건지 궁금했어요.
    - id: s-5211-01
      speaker: Constance
      english: They're beehives. I've been keeping bees since last spring.
      korean: 벌통이에요. 지난봄부터 벌을 치고 있어요.
      notes:
        - phrase: keeping bees
          meaning: 벌을 치는
          explanation: 벌이나 닭을 기를 때 keep을 써요. 양봉하는 사람은 beekeeper예요.
    - id: s-5211-02
      speaker: Neighbor
      english: In the middle of the city? What do they find to eat?
      korean: 도시 한복판에서요? 벌들이 뭘 찾아 먹는데요?
    - id: s-5211-03
      speaker: Constance
      english: You'd be surprised how many flowers there are around here.
      korean: 이 근처에 꽃이 얼마나 많은지 알면 놀라실걸요.
      notes:
        - phrase: You'd be surprised
          meaning: 알면 놀랄걸요
          explanation: 상대의 예상과 다른 사실을 알려 줄 때 써요.
    - id: s-5211-04
      speaker: Neighbor
      english: Don't you get stung when you open the boxes?
      korean: 상자를 열 때 쏘이지 않으세요?
      notes:
        - phrase: get stung
          meaning: (벌에) 쏘이다
          explanation: 침에 쏘이면 stung, 모기나 개에게 물리면 bitten이에요.
    - id: s-5211-05
      speaker: Constance
      english: Only twice so far, and both times I was rushing.
      korean: 지금까지 두 번뿐인데, 두 번 다 제가 서두르다 그랬어요.
    - id: s-5211-06
      speaker: Neighbor
      english: My daughter is crazy about insects, and she'd love to see them.
      korean: 우리 딸이 곤충을 엄청 좋아해서 보면 정말 기뻐할 텐데요.
    - id: s-5211-07
      speaker: Constance
      english: As long as she isn't allergic, I have an extra suit.
      korean: 알레르기만 없다면 방호복이 한 벌 더 있어요.
    - id: s-5211-08
      speaker: Constance
      english: Come up on Saturday morning, when I'm collecting the honey.
      korean: 꿀 뜨는 토요일 아침에 올라오세요.

- id: d-5212
  level: B1
  topic: Hobbies
  title: Forty minutes of rules
  voices: { Wilbur: male, Janie: female }
  sentences:
    - id: s-5212-00
      speaker: Wilbur
      english: And that brings us to the rules for trading sheep in winter.
      korean: 자, 그럼 이제 겨울에 양을 거래하는 규칙으로 넘어갈게.
    - id: s-5212-01
      speaker: Janie
      english: You've been explaining this board game for forty minutes, and you've lost me.
      korean: 너 이 보드게임 40분째 설명 중인데 난 못 따라가겠어.
      notes:
        - phrase: you've lost me
          meaning: 무슨 말인지 놓쳤어
          explanation: 설명을 듣다가 도중에 이해가 끊겼을 때 써요.
    - id: s-5212-02
      speaker: Janie
      english: Can't we just start and pick it up as we go?
      korean: 그냥 시작하고 하면서 배우면 안 돼?
      notes:
        - phrase: as we go
          meaning: 해 나가면서
          explanation: 미리 다 준비하지 않고 진행하는 중에 해결한다는 뜻이에요.
    - id: s-5212-03
      speaker: Wilbur
      english: All right, we'll play one practice round that doesn't count.
      korean: 알았어, 점수 안 치는 연습 판을 한 번 하자.

- id: d-5213
  level: B1
  topic: Hobbies
  title: Fog instead of a sunrise
  voices: { Inho: male, Greta: female }
  sentences:
    - id: s-5213-00
      speaker: Inho
      english: We got up at three for this, and I can't even see the lake.
      korean: 이거 보려고 세 시에 일어났는데 호수도 안 보이네.
    - id: s-5213-01
      speaker: Greta
      english: That's the thing about landscape photography. You never know what you'll get.
      korean: 풍경 사진이 원래 그래. 뭘 만나게 될지 모르거든.
      notes:
        - phrase: That's the thing about
          meaning: ~이 원래 그렇다
          explanation: 어떤 일의 피할 수 없는 특징을 짚을 때 써요.
    - id: s-5213-02
      speaker: Inho
      english: We might as well pack up and find some breakfast.
      korean: 차라리 짐 싸서 아침이나 먹으러 가는 게 낫겠다.
      notes:
        - phrase: might as well
          meaning: 차라리 ~하는 게 낫다
          explanation: 더 나은 수가 없을 때 체념하듯 제안하는 말이에요.
    - id: s-5213-03
      speaker: Greta
      english: Not yet. Take a look at that tree behind you.
      korean: 아직 아니야. 네 뒤에 있는 저 나무 좀 봐.
    - id: s-5213-04
      speaker: Inho
      english: Oh, it looks like it's floating in the air.
      korean: 와, 공중에 떠 있는 것 같아.
    - id: s-5213-05
      speaker: Greta
      english: On a clear day, you wouldn't even notice it.
      korean: 맑은 날이면 눈에 띄지도 않을 거야.
    - id: s-5213-06
      speaker: Inho
      english: Why do all my shots keep coming out so gray?
      korean: 내 사진은 왜 자꾸 이렇게 칙칙하게 나오지?
      notes:
        - phrase: shots
          meaning: (찍은) 사진, 컷
          explanation: 사진 한 '컷'은 영어로 cut이 아니라 shot이라고 해요.
    - id: s-5213-07
      speaker: Greta
      english: The fog confuses the camera, so set it a little brighter.
      korean: 안개 때문에 카메라가 헷갈려서 그러니까 조금 밝게 맞춰.
    - id: s-5213-08
      speaker: Inho
      english: That's much better. Let's stay until it clears.
      korean: 훨씬 낫다. 안개 걷힐 때까지 있자.

- id: d-5214
  level: B1
  topic: Hobbies
  title: Who's leading this dance?
  voices: { Ramon: male, Hilary: female }
  sentences:
    - id: s-5214-00
      speaker: Ramon
      english: You keep turning before I give you the signal.
      korean: 제가 신호를 드리기도 전에 자꾸 도시네요.
    - id: s-5214-01
      speaker: Hilary
      english: Sorry, I'm a manager, so I'm used to being in charge.
      korean: 죄송해요, 제가 관리자라 주도하는 게 몸에 배어서요.
      notes:
        - phrase: in charge
          meaning: 주도하는, 책임지는
          explanation: 맡은 대상을 밝힐 때는 뒤에 of를 붙여요.
    - id: s-5214-02
      speaker: Ramon
      english: In salsa, if we both lead, somebody gets stepped on.
      spoken: In salsa, if we both leed, somebody gets stepped on.
      korean: 살사에서는 둘 다 리드하면 누군가 발을 밟혀요.
    - id: s-5214-03
      speaker: Hilary
      english: But how am I supposed to know what's coming next?
      korean: 그런데 다음 동작이 뭔지 제가 어떻게 알아요?
    - id: s-5214-04
      speaker: Ramon
      english: You'll feel it in your hand if you loosen up a bit.
      korean: 힘을 조금 빼시면 손으로 느껴질 거예요.
      notes:
        - phrase: loosen up
          meaning: 힘을 빼다
          explanation: 굳은 몸을 풀 때도, 긴장한 마음을 풀 때도 써요.
    - id: s-5214-05
      speaker: Ramon
      english: Try closing your eyes and counting the beat out loud.
      korean: 눈을 감고 박자를 소리 내어 세어 보세요.
      notes:
        - phrase: out loud
          meaning: 소리 내어
          explanation: 크게라는 뜻보다 속으로 하지 않고 입 밖에 낸다는 뜻이에요.
    - id: s-5214-06
      speaker: Hilary
      english: Oh, I actually felt that one before I thought about it.
      korean: 어머, 방금 건 생각하기도 전에 정말 느껴졌어요.
    - id: s-5214-07
      speaker: Ramon
      english: That's exactly it. Let's try it again with the music.
      korean: 바로 그거예요. 음악에 맞춰서 다시 해 보죠.

- id: d-5215
  level: B1
  topic: Hobbies
  title: You watched it without me
  voices: { Dion: male, Patty: female }
  sentences:
    - id: s-5215-00
      speaker: Dion
      english: Why does it say we've already seen episode seven?
      korean: 왜 우리가 7화를 벌써 본 걸로 나와?
    - id: s-5215-01
      speaker: Patty
      english: The last one ended on a cliffhanger, and I couldn't help myself.
      korean: 지난 화가 너무 궁금하게 끝나서 참을 수가 없었어.
      notes:
        - phrase: cliffhanger
          meaning: 다음이 궁금하게 끊는 결말
          explanation: 주인공이 절벽에 매달린 채 끝나는 장면에서 나온 말이에요.
    - id: s-5215-02
      speaker: Dion
      english: We agreed that we'd only watch this show together.
      korean: 이 드라마는 꼭 같이 보기로 했잖아.
    - id: s-5215-03
      speaker: Patty
      english: I'll watch it again, and I'll gasp in all the right places.
      korean: 다시 볼게. 놀랄 대목마다 제대로 놀라 주고.

- id: d-5216
  level: B1
  topic: Hobbies
  title: A chair from the sidewalk
  voices: { Nestor: male, Quinn: female }
  sentences:
    - id: s-5216-00
      speaker: Nestor
      english: Please tell me you didn't take that chair from someone's trash.
      korean: 그 의자 남이 버린 거 주워 온 건 아니지?
    - id: s-5216-01
      speaker: Quinn
      english: Under all this green paint, it's solid oak.
      korean: 이 초록 페인트 밑은 참나무 원목이야.
      notes:
        - phrase: solid oak
          meaning: 참나무 원목
          explanation: 재료 앞의 solid는 속까지 그 재료라는 뜻이에요. solid gold는 순금이에요.
    - id: s-5216-02
      speaker: Nestor
      english: It has three legs, and it's about to fall apart.
      korean: 다리가 세 개고 금방 부서지게 생겼는데.
      notes:
        - phrase: fall apart
          meaning: 부서져 내리다
          explanation: 누가 깨뜨린 게 아니라 낡아서 저절로 망가질 때 써요.
    - id: s-5216-03
      speaker: Quinn
      english: Once I've fixed it up, it'll last another fifty years.
      korean: 내가 손보고 나면 50년은 더 갈 거야.
      notes:
        - phrase: fixed it up
          meaning: 손봐서 말끔하게 했다
          explanation: fix에 up이 붙으면 수리에 더해 보기 좋게 꾸민다는 느낌이 나요.
    - id: s-5216-04
      speaker: Nestor
      english: Wouldn't it be quicker to just buy a new one?
      korean: 그냥 새로 사는 게 더 빠르지 않아?
    - id: s-5216-05
      speaker: Quinn
      english: Of course, but I stare at a screen all week.
      korean: 물론이지. 근데 난 일주일 내내 화면만 보잖아.
    - id: s-5216-06
      speaker: Quinn
      english: It feels good to finish something I can actually touch.
      korean: 실제로 만질 수 있는 걸 완성하면 기분이 좋아.
    - id: s-5216-07
      speaker: Nestor
      english: Okay, but do the sanding out on the balcony this time.
      korean: 알았어. 대신 이번엔 사포질은 발코니에 나가서 해.

- id: d-5217
  level: B1
  topic: Hobbies
  title: Before my first ocean dive
  voices: { Instructor: female, Gyu: male }
  sentences:
    - id: s-5217-00
      speaker: Instructor
      english: You've checked that tank four times. Is something bothering you?
      korean: 그 공기통을 네 번이나 확인하셨네요. 뭐 걸리는 게 있어요?
    - id: s-5217-01
      speaker: Gyu
      english: I was fine in the pool, but I'm worried I'll panic down there.
      korean: 수영장에선 괜찮았는데 저 밑에서 당황할까 봐 걱정돼요.
    - id: s-5217-02
      speaker: Instructor
      english: We'll go down the rope slowly, and I'll be facing you the whole way.
      korean: 줄을 잡고 천천히 내려갈 거고, 제가 내내 마주 보고 있을 거예요.
      notes:
        - phrase: the whole way
          meaning: 가는 내내
          explanation: 이동하는 구간 전체를 말해요. 시간이라면 the whole time이에요.
    - id: s-5217-03
      speaker: Gyu
      english: Remind me what to do if my ears start to hurt.
      korean: 귀가 아프기 시작하면 어떻게 하는지 다시 알려 주세요.
      notes:
        - phrase: Remind me
          meaning: 다시 알려 주세요
          explanation: 이미 들었지만 가물가물한 것을 물을 때 좋아요.
    - id: s-5217-04
      speaker: Instructor
      english: Point to your ear, and we'll go up a little and try again.
      korean: 귀를 가리키세요. 그럼 조금 올라갔다가 다시 해 볼 거예요.
    - id: s-5217-05
      speaker: Instructor
      english: And whatever you do, don't hold your breath.
      korean: 그리고 무슨 일이 있어도 숨은 참지 마세요.
      notes:
        - phrase: whatever you do
          meaning: 무슨 일이 있어도
          explanation: 절대 해서는 안 되는 일을 경고하기 전에 붙여요.
    - id: s-5217-06
      speaker: Gyu
      english: Is there any chance we'll see a turtle today?
      korean: 오늘 거북이를 볼 가능성도 있나요?
    - id: s-5217-07
      speaker: Instructor
      english: There's one that usually sleeps under the second rock.
      korean: 두 번째 바위 밑에서 주로 자는 녀석이 하나 있어요.
    - id: s-5217-08
      speaker: Gyu
      english: Then I'll think about that instead. I'm ready.
      korean: 그럼 그 생각을 할게요. 준비됐어요.

- id: d-5218
  level: B1
  topic: Hobbies
  title: Books I haven't read yet
  voices: { Cora: female, Linus: male }
  sentences:
    - id: s-5218-00
      speaker: Cora
      english: You bought five more books, and you haven't opened last month's.
      korean: 지난달에 산 건 펴 보지도 않고 다섯 권을 또 샀네.
    - id: s-5218-01
      speaker: Linus
      english: I'll get around to them when things calm down.
      korean: 좀 한가해지면 읽게 될 거야.
      notes:
        - phrase: get around to
          meaning: 짬을 내어 결국 하다
          explanation: 미뤄 둔 일에 마침내 손을 댄다는 뜻이에요. 뒤에는 명사나 -ing가 와요.
    - id: s-5218-02
      speaker: Cora
      english: At this rate, you'll need to live to be two hundred.
      korean: 이 속도면 이백 살까지 살아야겠다.
    - id: s-5218-03
      speaker: Linus
      english: Buying books and reading them are two completely different hobbies.
      korean: 책을 사는 거랑 읽는 건 완전히 다른 취미야.

- id: d-5219
  level: B1
  topic: Hobbies
  title: A podcast with eleven listeners
  voices: { Fritz: male, Naya: female }
  sentences:
    - id: s-5219-00
      speaker: Fritz
      english: Only eleven people listened to our last episode, including my mom.
      korean: 우리 지난 방송은 엄마 포함해서 열한 명밖에 안 들었어.
    - id: s-5219-01
      speaker: Naya
      english: Well, not everyone wants an hour about old bridges.
      korean: 뭐, 옛날 다리 얘기를 한 시간 듣고 싶은 사람이 많진 않지.
    - id: s-5219-02
      speaker: Fritz
      english: It takes me all Sunday to edit, so maybe we should call it quits.
      korean: 편집에 일요일이 통째로 들어가. 이제 접는 게 나을지도 몰라.
      notes:
        - phrase: call it quits
          meaning: 그만 접다
          explanation: 해 오던 일이나 관계를 여기서 끝내기로 한다는 뜻이에요.
    - id: s-5219-03
      speaker: Naya
      english: Before you decide, read this message that came in yesterday.
      spoken: Before you decide, reed this message that came in yesterday.
      korean: 결정하기 전에 어제 온 이 메시지 좀 읽어 봐.
    - id: s-5219-04
      speaker: Naya
      english: It's from a retired engineer who listens during his hospital visits.
      korean: 병원 다닐 때마다 듣는다는 은퇴한 기술자분이 보낸 거야.
    - id: s-5219-05
      speaker: Fritz
      english: He says he looks forward to it every week.
      korean: 매주 기다린다고 하시네.
      notes:
        - phrase: looks forward to
          meaning: ~을 기대하며 기다리다
          explanation: 즐거운 마음으로 기다릴 때 써요. expect는 그냥 예상한다는 쪽에 가까워요.
    - id: s-5219-06
      speaker: Naya
      english: What if we cut back to twice a month?
      korean: 한 달에 두 번으로 줄이면 어때?
      notes:
        - phrase: cut back
          meaning: 줄이다
          explanation: 아예 끊지 않고 횟수나 양을 낮출 때 써요.
    - id: s-5219-07
      speaker: Fritz
      english: I could manage that, and let's invite him on as a guest.
      spoken: I could manage that, and let's invight him on as a guest.
      korean: 그 정도는 할 수 있어. 그리고 그분을 게스트로 모시자.

- id: d-5220
  level: B1
  topic: Hobbies
  title: A very small part in the play
  voices: { Percy: male, Adele: female }
  sentences:
    - id: s-5220-00
      speaker: Adele
      english: So, did you get the part you tried out for?
      korean: 그래서 오디션 본 배역은 따냈어?
      notes:
        - phrase: tried out for
          meaning: ~의 오디션을 봤다
          explanation: 연극 배역이나 운동부 선발에 도전할 때 써요.
    - id: s-5220-01
      speaker: Percy
      english: No, they gave the detective to a guy from the bank.
      korean: 아니, 탐정 역은 은행 다니는 사람한테 갔어.
    - id: s-5220-02
      speaker: Percy
      english: I'm playing the man who gets murdered in the first scene.
      korean: 난 첫 장면에서 살해당하는 남자 역이야.
    - id: s-5220-03
      speaker: Adele
      english: At least you won't have many lines to memorize.
      korean: 적어도 외울 대사는 많지 않겠네.
      notes:
        - phrase: lines
          meaning: 대사
          explanation: 배우가 하는 말을 line이라고 해요. 대본 전체는 script예요.
    - id: s-5220-04
      speaker: Percy
      english: Just one, and then I lie on the carpet for forty minutes.
      korean: 딱 한 줄이야. 그러고는 40분 동안 카펫에 누워 있어.
    - id: s-5220-05
      speaker: Adele
      english: Are you still going to do it, or will you drop out?
      korean: 그래도 할 거야, 아니면 빠질 거야?
    - id: s-5220-06
      speaker: Percy
      english: I'll stick with it, because I can learn a lot by listening.
      korean: 계속할 거야. 듣기만 해도 많이 배울 수 있으니까.
      notes:
        - phrase: stick with it
          meaning: 그만두지 않고 계속하다
          explanation: 힘들거나 실망스러워도 붙어 있는다는 느낌이에요.
    - id: s-5220-07
      speaker: Adele
      english: Then save me two tickets for opening night.
      korean: 그럼 첫 공연 표 두 장 빼놔 줘.

- id: d-5221
  level: B1
  topic: Hobbies
  title: Roasting coffee at home
  voices: { Marla: female, Tad: male }
  sentences:
    - id: s-5221-00
      speaker: Marla
      english: The smoke alarm has gone off twice, and it's not even eight.
      korean: 화재경보기가 두 번이나 울렸어. 아직 여덟 시도 안 됐는데.
      notes:
        - phrase: gone off
          meaning: (경보가) 울렸다
          explanation: off가 들어 있지만 알람에 쓰면 꺼진 게 아니라 울렸다는 뜻이에요.
    - id: s-5221-01
      speaker: Tad
      english: Sorry, I'm learning to roast my own coffee beans.
      korean: 미안, 원두를 직접 볶는 걸 배우는 중이야.
    - id: s-5221-02
      speaker: Marla
      english: I don't mind the hobby, but it has to move outside.
      korean: 취미는 상관없는데 밖에 나가서 해야겠어.
    - id: s-5221-03
      speaker: Tad
      english: I'll set up the camping stove in the yard tomorrow.
      korean: 내일은 마당에 캠핑 버너를 놓고 할게.

- id: d-5222
  level: B1
  topic: Hobbies
  title: What the metal detector found
  voices: { Tourist: female, Clyde: male }
  sentences:
    - id: s-5222-00
      speaker: Tourist
      english: Do you ever find anything valuable with that metal detector?
      korean: 그 금속 탐지기로 값나가는 걸 찾기도 하세요?
    - id: s-5222-01
      speaker: Clyde
      english: Nine times out of ten, it's just a bottle cap.
      korean: 열에 아홉은 그냥 병뚜껑이에요.
      notes:
        - phrase: Nine times out of ten
          meaning: 십중팔구
          explanation: 거의 언제나 그렇다는 뜻으로, 한국어와 숫자 순서가 반대예요.
    - id: s-5222-02
      speaker: Tourist
      english: Then what keeps you coming back to the beach every morning?
      korean: 그런데 뭐 때문에 아침마다 해변에 나오세요?
    - id: s-5222-03
      speaker: Clyde
      english: Last year I came across a wedding ring with a date inside.
      korean: 작년에 안쪽에 날짜가 새겨진 결혼반지를 우연히 찾았어요.
      notes:
        - phrase: came across
          meaning: 우연히 발견했다
          explanation: 그것을 노리고 찾은 게 아닐 때 써요.
    - id: s-5222-04
      speaker: Tourist
      english: Were you able to track down the owner?
      korean: 주인을 찾아내셨어요?
      notes:
        - phrase: track down
          meaning: 수소문해 찾아내다
          explanation: 단서를 따라가며 애써서 찾는다는 뜻이에요.
    - id: s-5222-05
      speaker: Clyde
      english: It took three months, and she'd been missing it for twenty years.
      korean: 석 달 걸렸어요. 그분이 20년 전에 잃어버린 반지였어요.
    - id: s-5222-06
      speaker: Tourist
      english: I can see why you don't mind the bottle caps.
      korean: 병뚜껑이 나와도 개의치 않으시는 이유를 알겠네요.
    - id: s-5222-07
      speaker: Clyde
      english: You're welcome to try it. Just keep it close to the sand.
      korean: 한번 해 보셔도 돼요. 모래에 가깝게만 대세요.

- id: d-5223
  level: B1
  topic: Hobbies
  title: Italian for no reason
  voices: { Doris: female, Emil: male }
  sentences:
    - id: s-5223-00
      speaker: Doris
      english: Are you learning Italian for work, or are you planning a trip?
      korean: 이탈리아어는 일 때문에 배우세요, 아니면 여행 계획이 있으세요?
    - id: s-5223-01
      speaker: Emil
      english: Neither. I just love the way it sounds.
      korean: 둘 다 아니에요. 그냥 그 소리가 좋아서요.
      notes:
        - phrase: the way it sounds
          meaning: 그것이 들리는 느낌
          explanation: the way 뒤에 문장을 붙이면 '~하는 방식, 느낌'이 돼요.
    - id: s-5223-02
      speaker: Emil
      english: It's the first thing I've ever studied without a test at the end.
      korean: 끝에 시험이 없는 공부는 이게 처음이에요.
    - id: s-5223-03
      speaker: Doris
      english: That might be why you've kept it up for so long.
      korean: 그래서 그렇게 오래 계속하시는 건지도 모르겠네요.

- id: d-5224
  level: B1
  topic: Hobbies
  title: One more fish for the tank
  voices: { Clerk: female, Amadou: male }
  sentences:
    - id: s-5224-00
      speaker: Amadou
      english: I set up my first aquarium yesterday, and I'd like ten fish.
      korean: 어제 첫 어항을 설치했는데 물고기 열 마리 주세요.
      notes:
        - phrase: set up
          meaning: 설치했다
          explanation: 장비를 갖춰 쓸 수 있게 만든다는 뜻이에요. 과거형도 set이에요.
    - id: s-5224-01
      speaker: Clerk
      english: I hate to say it, but I can't sell you any today.
      korean: 이런 말씀 드리기 죄송하지만 오늘은 한 마리도 못 팔아요.
      notes:
        - phrase: I hate to say it
          meaning: 이런 말 하긴 싫지만
          explanation: 상대가 실망할 이야기를 꺼내기 전에 붙여요.
    - id: s-5224-02
      speaker: Amadou
      english: Why not? The water looks perfectly clean to me.
      korean: 왜요? 제가 보기엔 물이 아주 깨끗한데요.
    - id: s-5224-03
      speaker: Clerk
      english: A new tank needs a few weeks to grow good bacteria.
      korean: 새 어항은 이로운 박테리아가 자라는 데 몇 주가 필요해요.
    - id: s-5224-04
      speaker: Clerk
      english: If you add fish now, they probably won't survive.
      korean: 지금 물고기를 넣으면 아마 못 살 거예요.
    - id: s-5224-05
      speaker: Amadou
      english: I had no idea there was so much to it.
      korean: 이렇게 알아야 할 게 많은 줄 몰랐네요.
      notes:
        - phrase: so much to it
          meaning: 보기보다 복잡한 면
          explanation: 반대로 아주 간단하면 There's nothing to it이라고 해요.
    - id: s-5224-06
      speaker: Clerk
      english: You can start with some plants and test the water every week.
      korean: 수초부터 시작하시고 매주 수질을 검사해 보세요.
    - id: s-5224-07
      speaker: Amadou
      english: Then I'll take those two plants and a test kit.
      korean: 그럼 저 수초 두 개랑 검사 키트 주세요.
    - id: s-5224-08
      speaker: Clerk
      english: Bring me the results in a month, and we'll choose your first fish.
      korean: 한 달 뒤에 결과를 가져오세요. 그때 첫 물고기를 같이 골라요.

- id: d-5225
  level: B1
  topic: Hobbies
  title: Sketching a stranger
  voices: { Vernon: male, Hae: female }
  sentences:
    - id: s-5225-00
      speaker: Vernon
      english: Excuse me, but are you by any chance drawing me?
      korean: 실례지만 혹시 저를 그리고 계신가요?
      notes:
        - phrase: by any chance
          meaning: 혹시
          explanation: 확신이 없는 것을 조심스럽게 물을 때 넣어요.
    - id: s-5225-01
      speaker: Hae
      english: You caught me. I'll stop if it makes you uncomfortable.
      korean: 들켰네요. 불편하시면 그만 그릴게요.
      notes:
        - phrase: You caught me
          meaning: 들켰네요
          explanation: 몰래 하던 일을 가볍게 인정할 때 써요.
    - id: s-5225-02
      speaker: Vernon
      english: I don't mind, but I'm curious why you picked me.
      korean: 괜찮은데, 왜 저를 고르셨는지 궁금하네요.
    - id: s-5225-03
      speaker: Hae
      english: You're the only person in this park who's been sitting still.
      korean: 이 공원에서 가만히 앉아 계신 분이 선생님뿐이라서요.
    - id: s-5225-04
      speaker: Vernon
      english: These are really good. Do you do this for a living?
      korean: 정말 잘 그리셨네요. 이게 직업이세요?
      notes:
        - phrase: for a living
          meaning: 생업으로
          explanation: 취미인지 직업인지 물을 때 for fun과 짝을 이뤄요.
    - id: s-5225-05
      speaker: Hae
      english: No, I'm an accountant, and I sketch during my lunch break.
      korean: 아니요, 회계사예요. 점심시간에 스케치를 해요.
    - id: s-5225-06
      speaker: Hae
      english: I notice so much more when I draw than when I take photos.
      korean: 사진 찍을 때보다 그릴 때 훨씬 많은 게 보이거든요.
    - id: s-5225-07
      speaker: Vernon
      english: Then I'll go back to my newspaper so you can finish.
      korean: 그럼 마저 그리시게 저는 다시 신문을 볼게요.

- id: d-5226
  level: B1
  topic: Hobbies
  title: An hour of calligraphy
  voices: { Roland: male, Sunhee: female }
  sentences:
    - id: s-5226-00
      speaker: Roland
      english: Don't you get bored writing the same letter over and over?
      korean: 같은 글자를 계속 반복해서 쓰면 지루하지 않아요?
      notes:
        - phrase: over and over
          meaning: 몇 번이고 되풀이해서
          explanation: again보다 여러 번 반복한다는 느낌이 훨씬 강해요.
    - id: s-5226-01
      speaker: Sunhee
      english: Not at all. It takes my mind off everything else.
      korean: 전혀요. 다른 생각을 다 잊게 해 줘요.
      notes:
        - phrase: takes my mind off
          meaning: ~을 잊게 해 주다
          explanation: 걱정거리에서 잠시 마음을 떼어 놓게 한다는 뜻이에요.
    - id: s-5226-02
      speaker: Sunhee
      english: If I start thinking about work, the brush shows it right away.
      korean: 회사 생각을 하기 시작하면 붓에 바로 드러나거든요.
    - id: s-5226-03
      speaker: Roland
      english: I could use an hour like that. Is there a spare brush?
      korean: 저도 그런 시간이 필요해요. 남는 붓 있어요?

- id: d-5227
  level: B1
  topic: Hobbies
  title: A fan of the worst team
  voices: { Lorna: female, Chet: male }
  sentences:
    - id: s-5227-00
      speaker: Lorna
      english: Your team has lost twelve straight games. Why do you still go?
      korean: 너희 팀 12연패 중이잖아. 왜 아직도 보러 가?
      notes:
        - phrase: twelve straight games
          meaning: 열두 경기 연속
          explanation: 숫자 뒤의 straight는 중간에 끊기지 않았다는 뜻이에요.
    - id: s-5227-01
      speaker: Chet
      english: I've been rooting for them since I was seven years old.
      korean: 일곱 살 때부터 응원해 온 팀이야.
      notes:
        - phrase: rooting for
          meaning: ~를 응원하는
          explanation: 소리 내어 응원하지 않아도 마음으로 편드는 것까지 포함해요.
    - id: s-5227-02
      speaker: Lorna
      english: Haven't you ever thought about switching to a better team?
      korean: 더 잘하는 팀으로 갈아탈 생각은 안 해 봤어?
    - id: s-5227-03
      speaker: Chet
      english: That would be like switching to a better family.
      korean: 그건 더 나은 가족으로 갈아타는 거나 마찬가지야.
    - id: s-5227-04
      speaker: Chet
      english: Besides, I've sat next to the same people for fifteen seasons.
      korean: 게다가 열다섯 시즌째 같은 사람들 옆에 앉고 있고.
    - id: s-5227-05
      speaker: Lorna
      english: So it isn't really about who wins the game.
      korean: 그러니까 누가 이기느냐는 별로 중요하지 않은 거구나.
    - id: s-5227-06
      speaker: Chet
      english: Not anymore. I have an extra ticket for Friday if you're up for it.
      korean: 이젠 그래. 생각 있으면 금요일 표 한 장 남는데.
      notes:
        - phrase: up for it
          meaning: 할 마음이 있는
          explanation: 제안에 응할 의향이나 기운이 있는지 말할 때 써요.
    - id: s-5227-07
      speaker: Lorna
      english: I'll come, but I'm leaving if they're down by ten.
      korean: 갈게. 근데 10점 차로 지고 있으면 난 나올 거야.

- id: d-5228
  level: B1
  topic: Hobbies
  title: Keeping up with the cycling club
  voices: { Thea: female, Goran: male }
  sentences:
    - id: s-5228-00
      speaker: Goran
      english: You should all go on without me. I can't keep up.
      korean: 저는 못 따라가겠으니까 다들 먼저 가세요.
      notes:
        - phrase: keep up
          meaning: 뒤처지지 않고 따라가다
          explanation: 속도뿐 아니라 수업이나 유행을 따라갈 때도 써요.
    - id: s-5228-01
      speaker: Thea
      english: We have a rule in this club that nobody gets left behind.
      korean: 우리 동호회엔 아무도 두고 가지 않는다는 규칙이 있어요.
    - id: s-5228-02
      speaker: Goran
      english: But I hate feeling like I'm slowing everyone down.
      korean: 그래도 저 때문에 다들 느려지는 것 같아서 싫어요.
    - id: s-5228-03
      speaker: Thea
      english: Believe it or not, I walked up this hill last year.
      korean: 안 믿기겠지만 저도 작년엔 이 언덕을 걸어서 올라갔어요.
      notes:
        - phrase: Believe it or not
          meaning: 믿기 어렵겠지만
          explanation: 뜻밖이지만 사실인 이야기를 꺼낼 때 써요.
    - id: s-5228-04
      speaker: Thea
      english: Have you had anything to eat since we left?
      korean: 출발하고 나서 뭐 좀 드셨어요?
    - id: s-5228-05
      speaker: Goran
      english: No, I skipped breakfast so that I'd feel lighter.
      korean: 아니요, 몸을 가볍게 하려고 아침도 걸렀어요.
    - id: s-5228-06
      speaker: Thea
      english: No wonder you're tired. Eat this and ride right behind me.
      korean: 그러니 지치죠. 이거 드시고 제 바로 뒤에서 타세요.
      notes:
        - phrase: No wonder
          meaning: 그러니 ~할 수밖에
          explanation: 이유를 알고 나니 당연하다는 반응이에요.
    - id: s-5228-07
      speaker: Goran
      english: Does it really make it easier if you block the wind?
      korean: 바람을 막아 주시면 정말 더 쉬워져요?
    - id: s-5228-08
      speaker: Thea
      english: A lot easier. We'll meet the others at the top.
      korean: 훨씬 쉬워요. 다른 분들하고는 정상에서 만나면 돼요.

- id: d-5229
  level: B1
  topic: Hobbies
  title: Not ready to get hit
  voices: { Trainer: male, Posy: female }
  sentences:
    - id: s-5229-00
      speaker: Trainer
      english: You've been boxing for six months. How about getting in the ring?
      korean: 복싱하신 지 여섯 달 됐네요. 링에 올라가 보는 건 어때요?
    - id: s-5229-01
      speaker: Posy
      english: I think I'll pass. I only came here to blow off steam.
      korean: 전 사양할게요. 그냥 스트레스 풀러 온 거라서요.
      notes:
        - phrase: blow off steam
          meaning: 스트레스를 풀다
          explanation: 증기를 빼듯 쌓인 화나 긴장을 몸을 써서 내보낼 때 잘 어울려요.
    - id: s-5229-02
      speaker: Trainer
      english: No problem. The offer's open if you ever change your mind.
      korean: 괜찮아요. 마음 바뀌시면 언제든 말씀하세요.

- id: d-5230
  level: B1
  topic: Hobbies
  title: Waiting for shooting stars
  voices: { Ansel: male, Rue: female }
  sentences:
    - id: s-5230-00
      speaker: Ansel
      english: We've been lying here for an hour, and I haven't seen one shooting star.
      korean: 한 시간째 여기 누워 있는데 별똥별을 하나도 못 봤어.
      notes:
        - phrase: shooting star
          meaning: 별똥별
          explanation: 일상에서 쓰는 말이에요. 과학 용어는 meteor, 유성우는 meteor shower예요.
    - id: s-5230-01
      speaker: Rue
      english: There have been six, but you were checking your phone every time.
      korean: 여섯 개나 떨어졌는데 넌 그때마다 휴대폰 보고 있었어.
    - id: s-5230-02
      speaker: Rue
      english: Your eyes need about twenty minutes to adjust to the dark.
      korean: 눈이 어둠에 적응하려면 20분쯤 걸려.
    - id: s-5230-03
      speaker: Ansel
      english: Okay, take it, and don't give it back until we leave.
      korean: 알았어, 이거 가져가고 갈 때까지 돌려주지 마.

- id: d-5231
  level: B1
  topic: Hobbies
  title: The drone in the tree
  voices: { Ranger: female, Wyatt: male }
  sentences:
    - id: s-5231-00
      speaker: Ranger
      english: Is there a reason you're throwing your shoe at that tree?
      korean: 저 나무에 신발을 던지시는 이유가 있나요?
    - id: s-5231-01
      speaker: Wyatt
      english: My drone got stuck up there about half an hour ago.
      korean: 30분쯤 전에 드론이 저 위에 걸렸어요.
      notes:
        - phrase: got stuck
          meaning: 걸려서 꼼짝 못 하게 됐다
          explanation: 물건이 끼었을 때도, 차가 막혀 갇혔을 때도 써요.
    - id: s-5231-02
      speaker: Wyatt
      english: It was my first flight, and I mixed up left and right.
      korean: 첫 비행이었는데 왼쪽이랑 오른쪽을 헷갈렸어요.
    - id: s-5231-03
      speaker: Ranger
      english: Are you aware that drones aren't allowed in this park?
      korean: 이 공원은 드론이 금지인 거 알고 계세요?
      notes:
        - phrase: Are you aware
          meaning: 알고 계십니까
          explanation: 규정을 알릴 때 쓰는 말로, Do you know보다 격식 있어요.
    - id: s-5231-04
      speaker: Wyatt
      english: I honestly wasn't. I must have missed the sign.
      korean: 정말 몰랐어요. 표지판을 못 보고 지나쳤나 봐요.
    - id: s-5231-05
      speaker: Ranger
      english: They frighten the birds, especially while they're building nests.
      korean: 드론이 새들을 놀라게 해요. 둥지를 지을 때는 특히요.
    - id: s-5231-06
      speaker: Ranger
      english: I'll get it down and let you off with a warning this time.
      korean: 제가 내려 드리고 이번엔 경고만 할게요.
      notes:
        - phrase: let you off
          meaning: 봐주다
          explanation: 벌을 면해 준다는 뜻이에요. 가벼운 처분은 with 뒤에 붙여요.
    - id: s-5231-07
      speaker: Wyatt
      english: I appreciate it. Is there anywhere nearby where I can practice?
      korean: 감사합니다. 근처에 연습할 수 있는 데가 있을까요?
    - id: s-5231-08
      speaker: Ranger
      english: There's a flying club that meets behind the old factory.
      korean: 옛 공장 뒤에서 모이는 비행 동호회가 있어요.

- id: d-5232
  level: B1
  topic: Hobbies
  title: A horse that won't move
  voices: { Guide: male, Bettina: female }
  sentences:
    - id: s-5232-00
      speaker: Bettina
      english: My horse has stopped to eat again, and he's completely ignoring me.
      korean: 제 말이 또 풀 먹느라 멈췄는데 저를 완전히 무시해요.
    - id: s-5232-01
      speaker: Guide
      english: He can tell you've never ridden before, so he's testing you.
      korean: 처음 타시는 걸 알아채고 떠보는 거예요.
    - id: s-5232-02
      speaker: Bettina
      english: I'm only pulling gently in case it hurts him.
      korean: 말이 아플까 봐 살살만 당기고 있어요.
      notes:
        - phrase: in case
          meaning: ~할까 봐
          explanation: 일어날지 모르는 일에 대비한다는 뜻으로, 뒤에는 보통 현재형이 와요.
    - id: s-5232-03
      speaker: Guide
      english: You don't have to be rough, but you do have to be firm.
      korean: 거칠 필요는 없지만 단호하긴 해야 해요.
      notes:
        - phrase: firm
          meaning: 단호한
          explanation: 화내지 않으면서 물러서지도 않는 태도를 말해요.
    - id: s-5232-04
      speaker: Guide
      english: Sit up straight, lift his head, and squeeze with your legs.
      korean: 허리를 펴고 앉아서 말 머리를 들고 다리로 조이세요.
      notes:
        - phrase: Sit up straight
          meaning: 허리 펴고 앉다
          explanation: 구부정한 자세를 바로잡으라고 할 때 써요.
    - id: s-5232-05
      speaker: Bettina
      english: He's walking! I didn't expect that to work so quickly.
      korean: 걸어요! 이렇게 바로 통할 줄은 몰랐어요.
    - id: s-5232-06
      speaker: Guide
      english: Now relax your legs, and follow me down to the stream.
      korean: 이제 다리에 힘을 빼고 개울까지 저를 따라오세요.
    - id: s-5232-07
      speaker: Bettina
      english: Should I let him drink when we get there?
      korean: 거기 도착하면 물은 마시게 해 줘야 하나요?
    - id: s-5232-08
      speaker: Guide
      english: Yes, we'll stop there for ten minutes before heading back.
      korean: 네, 거기서 10분 쉬었다가 돌아갈 거예요.
